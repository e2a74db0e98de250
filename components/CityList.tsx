import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { Icon } from "@/components/Icon";
import { useContentStyle } from "@/components/layout/Body";
import { Toolbar } from "@/components/layout/Toolbar";
import { Row } from "@/components/Row";
import { GroupedItem, RowGroup } from "@/components/RowGroup";
import { SearchField } from "@/components/SearchField";
import { EmptyState } from "@/components/states/EmptyState";
import type { Country } from "@/constants/countries";
import { requestPosition } from "@/hooks/devicePrompts";
import { useAction } from "@/hooks/useAction";
import { useLanguage } from "@/hooks/useLanguage";
import { useTheme } from "@/hooks/useTheme";
import { getServices } from "@/services/registry";
import { useAuth } from "@/stores/auth";
import { findNearestCity, getCityName, searchCities } from "@/utils/cities";
import { inferCountry } from "@/utils/deviceCountry";
import { joinParts } from "@/utils/text";

interface CityListProps {
  selectedCityId?: string | null;
  onSelect: (cityId: string) => void;
}

/** The searchable list of bundled cities. It fills its parent. */
export function CityList({ selectedCityId, onSelect }: CityListProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const language = useLanguage();
  const [query, setQuery] = useState("");
  const accountCountry = useAuth((state) => state.session?.user.country) as Country | null | undefined;
  const country = accountCountry ?? inferCountry(getServices().system.getLocale());
  const cities = useMemo(() => searchCities(query, country), [query, country]);
  const selectNearest = useAction(async () => {
    const position = await requestPosition();
    if (position) onSelect(findNearestCity(position).id);
  });

  return (
    <>
      <Toolbar>
        <SearchField value={query} onChange={setQuery} placeholder={t("common.cities.search")} />
        {query === "" && (
          <RowGroup>
            <Row
              icon="locate"
              title={t("common.cities.useLocation")}
              onPress={selectNearest.run}
              trailing={selectNearest.isRunning && <ActivityIndicator color={colors.secondary} aria-hidden />}
            />
          </RowGroup>
        )}
      </Toolbar>
      <FlashList
        data={cities}
        keyExtractor={(city) => city.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={useContentStyle()}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t("common.states.noMatchesTitle")}
            message={t("common.cities.noMatches")}
          />
        }
        renderItem={({ item: city, index }) => (
          <GroupedItem isFirst={index === 0} isLast={index === cities.length - 1}>
            <Row
              title={getCityName(city.id, language)}
              subtitle={joinParts(
                language === "en" && city.region,
                t(`common.countries.${city.country as Country}`),
              )}
              trailing={city.id === selectedCityId && <Icon name="checkmark-circle" color="accent" />}
              hasChevron={false}
              onPress={() => onSelect(city.id)}
            />
          </GroupedItem>
        )}
      />
    </>
  );
}
