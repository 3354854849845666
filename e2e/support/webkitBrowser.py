"""A phone-sized WebKit window. It takes one JSON command a line, and answers each with one line.

WebDriver would not do: WebKit ends its session when the network process ends.
The argument is a folder for the browser's data. Without one the window is private.
"""
import json
import sys

import gi

gi.require_version("Gdk", "3.0")
gi.require_version("Gtk", "3.0")
gi.require_version("WebKit2", "4.1")
from gi.repository import Gdk, GLib, Gtk, WebKit2

if len(sys.argv) > 1:
    data = WebKit2.WebsiteDataManager(base_data_directory=sys.argv[1], base_cache_directory=sys.argv[1])
else:
    data = WebKit2.WebsiteDataManager.new_ephemeral()
view = WebKit2.WebView(web_context=WebKit2.WebContext.new_with_website_data_manager(data))
view.get_settings().set_user_agent(
    "Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) AppleWebKit/605.1.15"
    " (KHTML, like Gecko) Version/18.0 Mobile/15E148 Safari/604.1"
)
window = Gtk.Window(default_width=390, default_height=844)
window.add(view)
window.show_all()
view.grab_focus()


def answer(**fields):
    print(json.dumps(fields), flush=True)


def load(url):
    def on_change(_view, stage):
        if stage == WebKit2.LoadEvent.COMMITTED:
            view.disconnect(listener)
            answer()

    listener = view.connect("load-changed", on_change)
    view.load_uri(url)


def evaluate(body):
    def on_done(_view, result):
        try:
            text = view.call_async_javascript_function_finish(result).to_json(0)
            answer(value=text and json.loads(text))
        except GLib.Error as error:
            answer(error=error.message)

    view.call_async_javascript_function(body, -1, None, None, None, None, on_done)


def click(x, y):
    for kind in (Gdk.EventType.BUTTON_PRESS, Gdk.EventType.BUTTON_RELEASE):
        event = Gdk.Event.new(kind)
        event.set_device(Gdk.Display.get_default().get_default_seat().get_pointer())
        event.window = view.get_window()
        event.time = GLib.get_monotonic_time() // 1000 % 2**32
        event.x, event.y, event.button = x, y, 1
        view.event(event)
        # Freeing the event would otherwise release a window that it never held.
        event.window = None
    answer()


def offer(path):
    """Answers the next file chooser with this file."""

    def on_chooser(_view, request):
        view.disconnect(listener)
        request.select_files([path])
        return True

    listener = view.connect("run-file-chooser", on_chooser)
    answer()


def on_command(_source, _condition):
    line = sys.stdin.readline()
    if not line:
        Gtk.main_quit()
        return False
    name, *arguments = json.loads(line)
    {"load": load, "evaluate": evaluate, "click": click, "offer": offer}[name](*arguments)
    return True


GLib.io_add_watch(sys.stdin, GLib.PRIORITY_DEFAULT, GLib.IO_IN | GLib.IO_HUP, on_command)
Gtk.main()
