import {
  createContext,
  use,
  useLayoutEffect,
  useState,
  type ReactNode,
} from "react";
import { Modal as NativeModal, Platform, type ModalProps } from "react-native";

const DISMISS_MS = 100;

type Show = (visible: boolean) => void;
/** Joins the modals that want the screen, and returns the way to leave. */
type Join = (show: Show) => () => void;

/** Shows the newest of those that joined, once the one before it has gone. */
function takeTurns(): Join {
  let waiting: Show[] = [];
  let shown: Show | undefined;
  let goneAt = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  function showNewest(): void {
    shown = waiting.at(-1);
    shown?.(true);
  }
  function settle(): void {
    clearTimeout(timer);
    if (shown === waiting.at(-1)) return;
    if (shown) {
      shown(false);
      shown = undefined;
      goneAt = Date.now();
    }
    if (Math.abs(Date.now() - goneAt) >= DISMISS_MS) showNewest();
    else if (waiting.length > 0) timer = setTimeout(showNewest, DISMISS_MS);
  }
  return (show) => {
    waiting.push(show);
    settle();
    return () => {
      waiting = waiting.filter((other) => other !== show);
      settle();
    };
  };
}

const Turns = createContext(takeTurns());

/**
 * iOS presents one modal from a screen. It refuses a second, or one that arrives while the first is
 * being dismissed, and React Native never asks again. A modal inside another has its own presenter.
 */
function ModalInTurn({ children, ...props }: ModalProps): ReactNode {
  const join = use(Turns);
  const [inner] = useState(takeTurns);
  const [visible, setVisible] = useState(false);
  useLayoutEffect(() => join(setVisible), [join]);
  return (
    <NativeModal {...props} visible={visible}>
      <Turns value={inner}>{children}</Turns>
    </NativeModal>
  );
}

/** Mount it to show it. */
export const Modal = Platform.OS === "ios" ? ModalInTurn : NativeModal;
