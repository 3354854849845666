import { pitQuestionSchema } from "../season";

const { label, kind, options } = pitQuestionSchema.shape;

/** A question that the team adds to its season's pit form. Deleting it leaves its answers in the pit records. */
export const pitQuestionFields = { label, kind, options };
