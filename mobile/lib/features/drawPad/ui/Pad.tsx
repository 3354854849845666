import type { Stroke } from "@toolbox/rules/records";
import type { Season } from "@toolbox/rules/season";
import { counted } from "@toolbox/rules/text";
import { useEffect, useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { touchSize } from "../../../colors";
import { noteTouch, tapCounts } from "../../../components/secondTap";
import { Fingers } from "../../../device/Fingers";
import { pointsOf, type Pen, type Point } from "../drawing";
import { strokeMet } from "../erasing";
import {
  markersOf,
  markerUnder,
  movedBy,
  ROBOT_SHARE,
  type Marker,
  type Robots,
} from "../markers";
import { traceOn, type Trace, type TraceStore } from "../tracing";
import { FieldLayer, InkLayer, paintedApart } from "./layers";
import { MovableRobot } from "./Robot";

/** In points. */
const eraserReach = 16;
const eraserInk = { color: "#ffffff30", width: 18 };
/** The latest strokes have a layer of their own, so that a new one seldom redraws them all. */
const recentStrokes = 50;

/** The second half of a double tap on whatever opened the pad must leave no dot. */
function traceFirstTaps(side: number): ReturnType<typeof traceOn> {
  const tracer = traceOn(side);
  return {
    ...tracer,
    down(finger, onScreen) {
      if (onScreen) noteTouch(onScreen);
      if (tapCounts()) tracer.down(finger);
    },
  };
}

type Live = { store: TraceStore; heldBy(trace: Trace): Marker | undefined };

/** The stroke under the finger. */
function LiveInk({ store, heldBy, pen }: Live & { pen: Pen }): ReactNode {
  const trail = useStore(store, ({ live }) =>
    live && !heldBy(live) ? live.trail : undefined,
  );
  const { color, width } = pen.tool === "eraser" ? eraserInk : pen;
  return (
    <InkLayer
      style={paintedApart}
      strokes={trail?.map((points) => ({ color, width, points })) ?? []}
    />
  );
}

function DraggedRobot({
  store,
  heldBy,
  marker,
  ...robot
}: Live & Parameters<typeof MovableRobot>[0]): ReactNode {
  const drag = useStore(store, ({ live }) =>
    live && heldBy(live) === marker ? live : undefined,
  );
  const at = drag ? movedBy(marker.at, drag) : marker.at;
  return <MovableRobot {...robot} marker={{ ...marker, at }} />;
}

type Props = {
  field: Season["fieldImage"];
  /** In points. */
  side: number;
  strokes: Stroke[];
  robots: Robots | undefined;
  pen: Pen;
  onStroke(stroke: Stroke): void;
  onErase(stroke: Stroke): void;
  onMove(station: string, at: Point): void;
};

export function Pad({
  field,
  side,
  strokes,
  robots,
  pen,
  onStroke,
  onErase,
  onMove,
}: Props): ReactNode {
  const tracer = useMemo(() => traceFirstTaps(side), [side]);
  const { tool, color, width } = pen;
  const markers = markersOf(robots);
  const size = Math.max(touchSize, ROBOT_SHARE * side);
  const live: Live = {
    store: tracer.store,
    // The eraser reaches strokes that lie under a robot.
    heldBy: ({ from }) =>
      tool === "eraser" ? undefined : markerUnder(markers, from, size / side),
  };

  function finish(trace: Trace): void {
    const [held, points] = [live.heldBy(trace), pointsOf(trace.trail)];
    if (tool === "eraser") {
      const met = strokeMet(strokes, points, eraserReach / side);
      if (met) onErase(met);
    } else if (!held)
      onStroke({
        color,
        width,
        points,
        ...(tool === "arrow" && { arrow: true }),
      });
    else if (points.length > 1) onMove(held.key, movedBy(held.at, trace));
  }
  useEffect(() =>
    tracer.store.subscribe(({ finished }, before) => {
      if (finished && finished !== before.finished) finish(finished);
    }),
  );

  const settled = strokes.length - (strokes.length % recentStrokes);
  return (
    <Fingers
      listener={tracer}
      style={{ position: "absolute", width: side, height: side }}
    >
      <View
        accessible
        role="img"
        aria-label={`Field with ${counted(strokes.length, "stroke")}`}
        style={StyleSheet.absoluteFill}
      >
        <FieldLayer field={field} side={side} />
        <InkLayer strokes={strokes.slice(0, settled)} />
        <InkLayer style={paintedApart} strokes={strokes.slice(settled)} />
        <LiveInk {...live} pen={pen} />
      </View>
      {markers.map((marker) => (
        <DraggedRobot
          key={marker.key}
          {...live}
          marker={marker}
          side={side}
          size={size}
          onMove={(at) => onMove(marker.key, at)}
        />
      ))}
    </Fingers>
  );
}
