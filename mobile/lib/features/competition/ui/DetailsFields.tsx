import { zodResolver } from "@hookform/resolvers/zod";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import type { ReactNode } from "react";
import {
  useController,
  useForm,
  type Control,
  type UseFormReturn,
} from "react-hook-form";
import { View } from "react-native";
import { space } from "../../../colors";
import { Segments } from "../../../components/Choices";
import { FormField } from "../../../components/FormField";
import { ErrorText, Txt } from "../../../components/Txt";
import { DateTimeInput } from "../../../device/dateTime";
import { detailsSchema, type Details } from "../actions";
import { tierOptions } from "../words";

export function useDetailsForm(defaultValues: Details): UseFormReturn<Details> {
  return useForm({ resolver: zodResolver(detailsSchema), defaultValues });
}

export function DetailsFields({
  control,
}: {
  control: Control<Details>;
}): ReactNode {
  const date = useController({ control, name: "date" });
  const tier = useController({ control, name: "tier" });
  return (
    <>
      <FormField control={control} name="name" label="Competition name" />
      <View style={{ gap: space.label }}>
        <Txt kind="label">First day</Txt>
        <DateTimeInput
          dayOnly
          label="First day"
          value={parseISO(date.field.value).getTime()}
          onChange={(time) =>
            date.field.onChange(
              Number.isFinite(time) ? lightFormat(time, "yyyy-MM-dd") : "",
            )
          }
        />
        <ErrorText>{date.fieldState.error?.message}</ErrorText>
      </View>
      <Segments
        label="Tier, for ranking points"
        options={tierOptions}
        value={tier.field.value}
        onChange={tier.field.onChange}
      />
    </>
  );
}
