import type { MonthTotal } from "@tracker/core/business-use/logbook";
import type { VehiclePlace } from "@tracker/core/business-use/trip-form";
import type { Trip } from "@tracker/core/records/trip";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { RowsHeading } from "@/components/transactions/RowList";
import { AppText } from "@/components/ui/AppText";
import { Tappable } from "@/components/ui/Tappable";
import { openTrip } from "@/lib/home-vehicle/addresses";
import { kmText, tripsText } from "@/lib/home-vehicle/wording";
import { currentFormat, useFormat } from "@/lib/i18n/format";
import { themedStyles } from "@/lib/theme/styles";
import { GIVES_WAY_TO_FIGURE, SPACE } from "@/lib/theme/tokens";

export const MonthRow = memo(function MonthRow({ total }: { total: MonthTotal }) {
  const totals = (
    <AppText variant="label" figure>
      {tripsText(total.tripCount, total.km)}
    </AppText>
  );
  return <RowsHeading caption={useFormat().month(total.month)} aside={totals} />;
});

export const TripRow = memo(function TripRow({ vehicle, trip }: { vehicle: VehiclePlace; trip: Trip }) {
  const { t } = useTranslation();
  const styles = useStyles();
  // The month's heading above it gives the year.
  const day = currentFormat().shortDay(trip.date, trip.date);
  const detail = `${day} · ${trip.purpose}${trip.roundTrip ? ` · ${t("homeVehicle.trip.roundTrip")}` : ""}`;
  const km = kmText(trip.km);
  return (
    <Tappable
      label={`${trip.destination}, ${detail}, ${km}`}
      onPress={() => openTrip(vehicle, { trip: trip.id })}
      style={styles.trip}
    >
      <View style={styles.words}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {trip.destination}
        </AppText>
        <AppText variant="small" tone="secondary" numberOfLines={2}>
          {detail}
        </AppText>
      </View>
      <AppText variant="strong" figure>
        {km}
      </AppText>
    </Tappable>
  );
});

const useStyles = themedStyles((palette) => ({
  trip: {
    flexDirection: "row",
    alignItems: "center",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    columnGap: SPACE.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
    backgroundColor: palette.card,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: palette.border,
  },
  words: { ...GIVES_WAY_TO_FIGURE, gap: 1 },
}));
