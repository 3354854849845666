import {
  runsByTag,
  sameTag,
  tagFields,
  tagLabels,
  tagSchema,
  type TagField,
} from "@toolbox/rules/practice";
import { useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { Button } from "../../../components/Button";
import { Chips } from "../../../components/Chips";
import { Dialog } from "../../../components/Dialog";
import { Field } from "../../../components/Field";
import { Txt } from "../../../components/Txt";
import { useDraftState } from "../../../editing/useDraft";
import { useSetUpStore, type RunDraft } from "../runDraft";
import { useRuns } from "../useRuns";

const examples: Record<TagField, string> = {
  drivers: "Such as Ana and Ben",
  robotVersion: "Such as v2 or New intake",
};
/** Older tags are in the dialog that adds one. */
const mostShown = 5;

type Choosing = { names: string[]; onChoose(name: string | undefined): void };

function NewTag({
  field,
  names,
  onChoose,
  onClose,
}: Choosing & { field: TagField; onClose(): void }): ReactNode {
  const [text, setText] = useState("");
  const { data, error } = tagSchema.safeParse(text);
  const submit = (): unknown => data && onChoose(data);
  return (
    <Dialog
      title={tagLabels[field]}
      onClose={onClose}
      dismiss="Cancel"
      actions={
        <Button
          variant="accent"
          label="Use this tag"
          disabled={!data}
          onPress={submit}
        />
      }
    >
      <Field
        label="New tag"
        placeholder={examples[field]}
        autoFocus
        value={text}
        error={error?.issues[0]?.message}
        onChangeText={setText}
        onSubmitEditing={submit}
      />
      <Chips
        label="Used before"
        options={names}
        chosen={[]}
        onChange={onChoose}
      />
    </Dialog>
  );
}

function TagPicker({ field }: { field: TagField }): ReactNode {
  const setUp = useSetUpStore();
  const chosen = useStore(setUp, (state) => state[field]);
  const [adding, setAdding] = useState(false);
  const { runs } = useRuns();
  const used = useMemo(
    () => runsByTag(runs, field).map(({ name }) => name),
    [runs, field],
  );
  const shown = used.slice(0, mostShown);
  if (chosen && !shown.some((name) => sameTag(name, chosen)))
    shown.push(chosen);
  // In alphabetical order a tag stays in its place from run to run.
  shown.sort((a, b) => a.localeCompare(b));
  function choose(name: string | undefined): void {
    void setUp.update({
      [field]: used.find((old) => sameTag(old, name)) ?? name,
    });
    setAdding(false);
  }
  return (
    <View style={styles.picker}>
      <Txt kind="label">{tagLabels[field]}</Txt>
      <Chips
        label={tagLabels[field]}
        options={shown}
        chosen={shown.filter((name) => sameTag(name, chosen))}
        onChange={(name, on) => choose(on ? name : undefined)}
      >
        <Button
          variant="plain"
          label="Add"
          spoken={`Add ${tagLabels[field].toLowerCase()}`}
          onPress={() => setAdding(true)}
        />
      </Chips>
      {adding && (
        <NewTag
          field={field}
          names={used.slice(mostShown)}
          onChoose={choose}
          onClose={() => setAdding(false)}
        />
      )}
    </View>
  );
}

export function TagPickers(): ReactNode {
  return tagFields.map((field) => <TagPicker key={field} field={field} />);
}

/** The tags of the run in progress, which can be changed whenever its clock stands still. */
export function TagsButton({ draft }: { draft: RunDraft }): ReactNode {
  const running = useDraftState(draft, ({ values }) =>
    Boolean(values.timer?.startedAt),
  );
  const [open, setOpen] = useState(false);
  const tags = useStore(useSetUpStore(), (setUp) =>
    tagFields.flatMap((field) => setUp[field] ?? []).join(" · "),
  );
  const close = (): void => setOpen(false);
  return (
    <>
      <Button
        variant="plain"
        icon="edit"
        disabled={running}
        label={tags || "Tag this run"}
        maxFontSizeMultiplier={1.3}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog
          title="Tags"
          onClose={close}
          actions={<Button label="Done" onPress={close} />}
        >
          <TagPickers />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 4 },
});
