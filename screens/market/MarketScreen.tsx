import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { type ListingCategory, type ListingKind, useListings } from "@/api/market";
import { Chip } from "@/components/Chip";
import { ChipRow } from "@/components/ChipRow";
import { CityButton } from "@/components/CityButton";
import { FloatingButton } from "@/components/FloatingButton";
import { IconButton } from "@/components/IconButton";
import { PagedList } from "@/components/layout/PagedList";
import { Inline, Stack } from "@/components/layout/Stack";
import { TabScreen } from "@/components/layout/TabScreen";
import { Toolbar } from "@/components/layout/Toolbar";
import { ListingCard } from "@/components/market/ListingCard";
import { ListingFilterSheet, type SheetFilter } from "@/components/market/ListingFilterSheet";
import { SearchField } from "@/components/SearchField";
import { Segments } from "@/components/Segments";
import { EmptyState, NoMatchesState } from "@/components/states/EmptyState";
import { limits } from "@/constants/limits";
import { CATEGORIES_BY_KIND, LISTING_KINDS } from "@/constants/market";
import { useAccount } from "@/hooks/useAccount";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { useLanguage } from "@/hooks/useLanguage";
import { getCityName } from "@/utils/cities";

export default function MarketScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const [chosenCityId, setChosenCityId] = useState<string>();
  const [kind, setKind] = useState<ListingKind>("sale");
  const [search, setSearch] = useState("");
  const [category, setCategory] = useState<ListingCategory>();
  const [filter, setFilter] = useState<SheetFilter>({});
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const cityId = chosenCityId ?? account.cityId;
  const cityName = getCityName(cityId, useLanguage());
  const searchText = useDebouncedValue([...search.trim()].slice(0, limits.nameLength).join(""));
  const isCountryWide = kind === "digital" || Boolean(filter.isCountryWide);
  const listings = useListings({ ...filter, kind, cityId, isCountryWide, category, search: searchText });

  const hasPriceRange = filter.minPrice !== undefined || filter.maxPrice !== undefined;
  const isSheetFilterSet = hasPriceRange || filter.isCountryWide || (filter.sort ?? "newest") !== "newest";
  const isNarrowed = hasPriceRange || category !== undefined || searchText !== "";
  const createAction = {
    label: t(`market.create.${kind}`),
    onPress: () => navigation.navigate("ListingForm", { kind }),
  };

  function clearCategoryAndPrices(): void {
    setCategory(undefined);
    setFilter({ sort: filter.sort, isCountryWide: filter.isCountryWide });
  }

  const chips = (
    <ChipRow>
      <Chip
        icon="pricetags"
        label={t("market.myListings")}
        onPress={() => navigation.navigate("MyListings")}
      />
      {CATEGORIES_BY_KIND[kind].map((option) => (
        <Chip
          key={option}
          role="checkbox"
          label={t(`market.categories.${option}`)}
          isSelected={option === category}
          onPress={() => setCategory(option === category ? undefined : option)}
        />
      ))}
    </ChipRow>
  );

  const empty = isNarrowed ? (
    <NoMatchesState
      onClear={() => {
        setSearch("");
        clearCategoryAndPrices();
      }}
    />
  ) : (
    <EmptyState
      icon="storefront"
      title={t("market.empty.title")}
      message={t(`market.empty.${kind}`)}
      action={{ ...createAction, label: t("market.newListing") }}
      secondaryAction={
        isCountryWide
          ? undefined
          : {
              label: t("market.empty.searchCountry"),
              onPress: () => setFilter({ ...filter, isCountryWide: true }),
            }
      }
    />
  );
  const isEmptyStateShown = !isNarrowed && listings.data?.pages[0]?.items.length === 0;
  const gearPlaceholder = isCountryWide
    ? t("market.search.country")
    : t("market.search.city", { city: cityName });

  return (
    <TabScreen
      title={t("common.tabs.Market")}
      accessory={<CityButton value={cityId} onChange={setChosenCityId} />}
    >
      <Toolbar>
        <Segments
          options={LISTING_KINDS.map((value) => ({ value, label: t(`market.kinds.${value}`) }))}
          value={kind}
          onChange={(value) => {
            setKind(value);
            clearCategoryAndPrices();
          }}
        />
        <Inline>
          <Stack isFlexible>
            <SearchField
              value={search}
              onChange={setSearch}
              placeholder={kind === "digital" ? t("market.search.digital") : gearPlaceholder}
            />
          </Stack>
          <IconButton
            icon="options"
            label={t(isSheetFilterSet ? "market.filters.applied" : "market.filters.title")}
            color={isSheetFilterSet ? "screen" : "text"}
            background={isSheetFilterSet ? "text" : "card"}
            onPress={() => setIsSheetOpen(true)}
          />
        </Inline>
        {chips}
      </Toolbar>
      <PagedList
        key={kind}
        query={listings}
        layout="grid"
        getKey={(listing) => listing.id}
        renderItem={(listing) => <ListingCard listing={listing} browsedCityId={cityId} />}
        empty={empty}
      />
      {!isEmptyStateShown && <FloatingButton {...createAction} />}
      {isSheetOpen && (
        <ListingFilterSheet
          value={filter}
          onChange={setFilter}
          onClose={() => setIsSheetOpen(false)}
          kind={kind}
          cityId={cityId}
        />
      )}
    </TabScreen>
  );
}
