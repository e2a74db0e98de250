import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { type CrewMember, useCrewSearch } from "@/api/crew";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { FilterChips } from "@/components/ChipRow";
import { CrewCard } from "@/components/hire/CrewCard";
import { FreeCrewFilter } from "@/components/hire/FreeCrewFilter";
import { NoCrewState } from "@/components/hire/NoCrewState";
import { SearchAreaPicker } from "@/components/hire/SearchAreaPicker";
import { PagedList } from "@/components/layout/PagedList";
import { Inline, Stack } from "@/components/layout/Stack";
import { Toolbar } from "@/components/layout/Toolbar";
import { SearchField } from "@/components/SearchField";
import { NoMatchesState } from "@/components/states/EmptyState";
import type { CrewRole } from "@/constants/crewRoles";
import { useAccount } from "@/hooks/useAccount";
import { useAction } from "@/hooks/useAction";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { useRoleOptions } from "@/hooks/useRoleOptions";
import { useSearchArea } from "@/hooks/useSearchArea";
import type { EventPrefill } from "@/navigation/eventPrefill";
import { getCity } from "@/utils/cities";
import { getToday, type IsoDate } from "@/utils/dates";

interface CrewSearchProps {
  initialRole?: CrewRole;
  /** Turns Free Crew on for the event's date, and fills the hire request. */
  event?: EventPrefill;
}

interface CrewFilters {
  role?: CrewRole;
  name: string;
  isSaved: boolean;
  isFreeOnly: boolean;
}

const NO_FILTERS: CrewFilters = { name: "", isSaved: false, isFreeOnly: false };

/** The filters and results that the Hire tab and the Free Crew screen share. */
export function CrewSearch({ initialRole, event }: CrewSearchProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const roleOptions = [{ value: undefined, label: t("common.allRoles") }, ...useRoleOptions()];
  const areaControls = useSearchArea();
  const locateUser = useAction(areaControls.locateUser);
  const [filters, setFilters] = useState<CrewFilters>({
    ...NO_FILTERS,
    role: initialRole,
    isFreeOnly: !!event,
  });
  const [pickedDate, setPickedDate] = useState<IsoDate | null>(null);
  const updateFilters = (changes: Partial<CrewFilters>): void => setFilters({ ...filters, ...changes });

  const { role, isSaved, isFreeOnly } = filters;
  const { cityId, radiusKm, position } = areaControls.area;
  const today = getToday(getCity(cityId)?.timeZone ?? account.timeZone);
  const date = event?.date ?? (pickedDate !== null && pickedDate > today ? pickedDate : today);
  const freeOn = isFreeOnly ? date : undefined;
  const name = useDebouncedValue(filters.name.trim()) || undefined;
  const crew = useCrewSearch({ cityId, radiusKm, ...position, role, name, freeOn, isSaved });

  function openProfile({ user, distanceKm }: CrewMember): void {
    navigation.navigate("PublicProfile", {
      userId: user.id,
      role,
      event: event ?? (freeOn ? { date: freeOn } : undefined),
      distanceKm: position ? distanceKm : undefined,
    });
  }

  function renderEmptyState(): ReactElement {
    const clearFilters = (): void => setFilters(NO_FILTERS);
    if (name) return <NoMatchesState onClear={clearFilters} />;
    if (isSaved) return <NoCrewState cause="saved" onClear={clearFilters} />;
    if (isFreeOnly) return <NoCrewState cause="date" onClear={clearFilters} />;
    return <NoCrewState cause="area" onClear={role && clearFilters} />;
  }

  const header = (
    <Stack gap="sm">
      <FreeCrewFilter
        isOn={isFreeOnly}
        onToggle={(isOn) => updateFilters({ isFreeOnly: isOn })}
        date={date}
        onDateChange={event ? undefined : setPickedDate}
        today={today}
      />
      <Inline>
        <Stack isFlexible>
          <SearchField
            value={filters.name}
            onChange={(text) => updateFilters({ name: text })}
            placeholder={t("hire.search.byName")}
          />
        </Stack>
        <Chip
          role="checkbox"
          icon="heart"
          label={t("hire.search.saved")}
          isSelected={isSaved}
          onPress={() => updateFilters({ isSaved: !isSaved })}
        />
      </Inline>
      <Inline gap="none" isSpread isWrapping>
        {areaControls.canOfferLocation ? (
          <Button
            variant="link"
            label={t("hire.search.showNearest")}
            onPress={locateUser.run}
            isBusy={locateUser.isRunning}
          />
        ) : (
          <AppText variant="label">
            {t(position ? "hire.search.nearestFirst" : "hire.search.fromCentre")}
          </AppText>
        )}
        <SearchAreaPicker {...areaControls} />
      </Inline>
    </Stack>
  );

  return (
    <>
      <Toolbar>
        <FilterChips
          options={roleOptions}
          value={role}
          onChange={(value) => updateFilters({ role: value })}
        />
      </Toolbar>
      <PagedList
        query={crew}
        layout="grid"
        header={header}
        getKey={(member) => member.user.id}
        renderItem={(member) => <CrewCard member={member} onPress={() => openProfile(member)} />}
        empty={renderEmptyState()}
      />
    </>
  );
}
