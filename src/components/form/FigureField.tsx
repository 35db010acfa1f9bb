import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { figureBox } from "./figureBox";
import TextField, { type TextFieldProps } from "./TextField";

type Props<Typed extends FieldValues, Result> = TextFieldProps<Typed, Result> & { unit?: string };

export default function FigureField<Typed extends FieldValues, Result>({
  unit,
  ...field
}: Props<Typed, Result>): ReactNode {
  return <TextField {...figureBox(unit)} {...field} />;
}
