import { search } from "@toolbox/rules/text";
import zones from "@vvo/tzdb/raw-time-zones.json";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { space } from "../../../colors";
import { ListRow } from "../../../components/Card";
import { Dialog } from "../../../components/Dialog";
import { Field } from "../../../components/Field";
import { Txt } from "../../../components/Txt";
import { useNow } from "../../../components/useNow";
import { phoneTimeZone } from "../actions";
import { venueTimeText } from "../timeWords";
import { zoneText } from "../words";

const MOST_SHOWN = 12;

type Choice = { zone: string; place: string };

function zonesLike(query: string): Choice[] {
  const own = phoneTimeZone();
  if (!query.trim()) return [{ zone: own, place: "This phone’s" }];
  const home = zones.find(({ group }) => group.includes(own))?.countryCode;
  const ownCountryFirst = [
    ...zones.filter(({ countryCode }) => countryCode === home),
    ...zones.filter(({ countryCode }) => countryCode !== home),
  ];
  return search(ownCountryFirst, query, (zone) => [
    zone.alternativeName,
    zone.countryName,
    zone.abbreviation,
    ...zone.mainCities,
    ...zone.group,
    ...zone.group.map(zoneText),
  ]).map(({ name, alternativeName, countryName }) => ({
    zone: name,
    place: `${alternativeName}, ${countryName}`,
  }));
}

function ZoneSearch({
  now,
  onChoose,
}: {
  now: number;
  onChoose(zone: string): void;
}): ReactNode {
  const [query, setQuery] = useState("");
  const found = zonesLike(query);
  return (
    <>
      <Field
        label="Large city, country or zone"
        maxLength={60}
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
      />
      {found.slice(0, MOST_SHOWN).map(({ zone, place }) => (
        <ListRow
          key={zone}
          title={`${zoneText(zone)} · ${venueTimeText(now, zone)}`}
          detail={place}
          onPress={() => onChoose(zone)}
        />
      ))}
      {found.length === 0 && (
        <Txt>None found. Try a larger city with the same time.</Txt>
      )}
      {found.length > MOST_SHOWN && (
        <Txt>There are more. Add a word to find yours.</Txt>
      )}
    </>
  );
}

type Props = { value: string | undefined; onChange(zone: string): void };

/** It shows the time there, which anyone can check against the venue's clock. */
export function TimeZoneField({
  value = phoneTimeZone(),
  onChange,
}: Props): ReactNode {
  const now = useNow(20_000);
  const [choosing, setChoosing] = useState(false);
  const close = (): void => setChoosing(false);
  return (
    <View style={{ gap: space.label }}>
      <Txt kind="label">The venue’s time zone</Txt>
      <ListRow
        title={`${zoneText(value)} time`}
        detail={`It is ${venueTimeText(now, value)} there`}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Dialog title="Time zone" onClose={close} dismiss="Cancel">
          <ZoneSearch
            now={now}
            onChoose={(zone) => {
              onChange(zone);
              close();
            }}
          />
        </Dialog>
      )}
    </View>
  );
}
