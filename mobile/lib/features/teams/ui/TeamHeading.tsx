import { photoIdOf } from "@toolbox/rules/records";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Row } from "../../../components/Card";
import { Txt } from "../../../components/Txt";
import type { KnownTeam } from "../usePits";
import { PhotoThumbnail } from "./PhotoThumbnail";

export function TeamHeading({
  known: { team, name, city, pit },
  numbered,
}: {
  known: KnownTeam;
  numbered?: boolean;
}): ReactNode {
  const photoId = photoIdOf(pit?.photoUrl);
  const numberAndName = `${team} ${name}`.trim();
  const title = numbered ? numberAndName : name;
  if (!title && !city && !photoId) return null;
  return (
    <Row>
      {photoId && <PhotoThumbnail id={photoId} title={numberAndName} />}
      <View style={{ flex: 1 }}>
        {title ? (
          <Txt kind="heading" role="heading">
            {title}
          </Txt>
        ) : null}
        {city ? <Txt>{city}</Txt> : null}
      </View>
    </Row>
  );
}
