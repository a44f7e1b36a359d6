import type { Transaction } from "@tracker/core/records/transaction";
import { memo, useLayoutEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { shallow } from "zustand/shallow";
import { RowFace, type RowProps, useRowFrame } from "@/components/transactions/TransactionRow";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { hapticTick } from "@/lib/device/haptics";
import { themedStyles } from "@/lib/theme/styles";
import { CROWDED_TEXT_SCALE, SPACE } from "@/lib/theme/tokens";
import { type Chip, waitingWords } from "@/lib/transactions/wording";

export type Side = "business" | "personal";

/** A release past this distance sorts the row, and so does a quick flick past half of it. */
const SORT_DISTANCE = 88;
const FLICK_SPEED = 700;
const START_DISTANCE = 12;
const OFF_SCREEN = 700;
const SLIDE = { duration: 160 };

const SIDES = ["personal", "business"] as const;
const ICONS = { business: "briefcase", personal: "person" } as const;

interface Props extends RowProps {
  chip: Chip | null;
  /** Where the two buttons stand, if this row has them. */
  buttons: "beside" | "below" | null;
  /** The arrow keys act on this row. */
  isCurrent: boolean;
  /** Resolves once the sorting is over, well or not. A row that is still there then slides back. */
  onSort: (row: Transaction, side: Side) => Promise<void>;
}

/** A row that went far enough and was pulled back is a change of mind, however fast. */
function sideOfRelease(distance: number, speed: number, wasArmed: boolean): Side | null {
  "worklet";
  const isFlick = !wasArmed && Math.abs(distance) > SORT_DISTANCE / 2 && Math.sign(distance) * speed > FLICK_SPEED;
  if (Math.abs(distance) < SORT_DISTANCE && !isFlick) return null;
  return distance > 0 ? "business" : "personal";
}

function Row({ row, labels, chip, buttons, isCurrent, onSort, ...face }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { frame } = useRowFrame();
  const offset = useSharedValue(0);
  const wasArmed = useSharedValue(false);
  const [dragged, setDragged] = useState<Transaction | null>(null);
  const isDragged = dragged === row;
  const isSelecting = face.isSelected !== undefined;

  // The list hands this view to another transaction once this one has left.
  useLayoutEffect(() => offset.set(0), [offset, row]);

  const pan = useMemo(() => {
    const slideBack = () =>
      offset.set(withTiming(0, SLIDE, (isFinished) => isFinished && scheduleOnRN(setDragged, null)));
    const release = (side: Side | null) => (side ? void onSort(row, side).then(slideBack) : slideBack());
    const begin = () => setDragged(row);
    return Gesture.Pan()
      .withTestId(`swipe ${row.id}`)
      .enabled(!isSelecting)
      .activeOffsetX([-START_DISTANCE, START_DISTANCE])
      .failOffsetY([-2 * START_DISTANCE, 2 * START_DISTANCE])
      .onStart(() => {
        wasArmed.set(false);
        scheduleOnRN(begin);
      })
      .onUpdate(({ translationX }) => {
        const isArmed = Math.abs(translationX) >= SORT_DISTANCE;
        if (isArmed !== Math.abs(offset.get()) >= SORT_DISTANCE) scheduleOnRN(hapticTick);
        if (isArmed) wasArmed.set(true);
        offset.set(translationX);
      })
      .onEnd(({ translationX, velocityX }, isLifted) => {
        const side = isLifted ? sideOfRelease(translationX, velocityX, wasArmed.get()) : null;
        if (side && Math.abs(offset.get()) < SORT_DISTANCE) scheduleOnRN(hapticTick);
        if (side) offset.set(withTiming(Math.sign(translationX) * OFF_SCREEN, SLIDE));
        scheduleOnRN(release, side);
      });
  }, [offset, wasArmed, row, isSelecting, onSort]);

  const following = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const words = waitingWords(labels, row, chip);
  const spoken = (side: Side) => t(`inbox.mark.${side}`, { title: words.title });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} style={[frame, styles.clip]}>
        {isDragged && <Beneath offset={offset} />}
        <Animated.View style={[styles.sheet, buttons === "beside" && styles.inLine, following]}>
          <RowFace
            {...face}
            row={row}
            words={words}
            // A mouse that lets go of a drag also clicks.
            onPress={isDragged ? () => undefined : undefined}
            accessibilityActions={SIDES.map((name) => ({ name, label: t(`common.classification.${name}`) }))}
            onAccessibilityAction={({ nativeEvent }) => {
              const side = SIDES.find((name) => name === nativeEvent.actionName);
              if (side) void onSort(row, side);
            }}
            style={buttons === "beside" && styles.fill}
          />
          {buttons && (
            <View style={[styles.buttons, styles[buttons]]}>
              {SIDES.map((side) => (
                <Button
                  maxFontSizeMultiplier={CROWDED_TEXT_SCALE}
                  key={side}
                  kind="plain"
                  icon={`${ICONS[side]}-outline`}
                  label={t(`common.classification.${side}`)}
                  spokenLabel={spoken(side)}
                  onPress={() => onSort(row, side)}
                  style={[styles.button, buttons === "below" && styles.fill]}
                />
              ))}
            </View>
          )}
          {isCurrent && <View style={styles.cursor} />}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const CHIP_FIELDS = ["classification", "categoryId", "businessUsePct", "reason"] as const;

/** Chips are worked out afresh after every swipe, and few of them change. */
export const SwipeRow = memo(
  Row,
  (a, b) =>
    CHIP_FIELDS.every((field) => a.chip?.[field] === b.chip?.[field]) &&
    shallow({ ...a, chip: null }, { ...b, chip: null }),
);

/** What a drag uncovers: the side that a release would choose. */
function Beneath({ offset }: { offset: { get(): number } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const whenRight = useAnimatedStyle(() => ({ opacity: offset.get() > 0 ? 1 : 0 }));
  return (
    <View aria-hidden style={[styles.beneath, styles.personal]}>
      <AppText variant="action" tone="onBar">
        {t("common.classification.personal")}
      </AppText>
      <Icon name={ICONS.personal} tone="onBar" size={18} />
      <Animated.View style={[styles.beneath, styles.business, whenRight]}>
        <Icon name={ICONS.business} tone="gold" size={18} />
        <AppText variant="action" tone="gold">
          {t("common.classification.business")}
        </AppText>
      </Animated.View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  clip: { overflow: "hidden" },
  sheet: { backgroundColor: palette.card },
  inLine: { flexDirection: "row", alignItems: "center" },
  fill: { flex: 1 },
  buttons: { flexDirection: "row", gap: 6 },
  below: { paddingHorizontal: 14, paddingBottom: 10 },
  beside: { paddingRight: 10 },
  button: { minHeight: 44 },
  cursor: { position: "absolute", top: 0, bottom: 0, left: 0, width: 4, backgroundColor: palette.gold },
  beneath: {
    ...StyleSheet.absoluteFill,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingHorizontal: 14,
  },
  personal: { justifyContent: "flex-end", backgroundColor: palette.barTrack },
  business: { backgroundColor: palette.onGold },
}));
