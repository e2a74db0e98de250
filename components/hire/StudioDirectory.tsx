import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { type DirectoryStudio, useStudios } from "@/api/crew";
import { AppText } from "@/components/AppText";
import { PagedList } from "@/components/layout/PagedList";
import { PhotoCard } from "@/components/PhotoCard";
import { Rating } from "@/components/Rating";
import { SearchField } from "@/components/SearchField";
import { EmptyState, NoMatchesState } from "@/components/states/EmptyState";
import { UserName } from "@/components/UserName";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { useLanguage } from "@/hooks/useLanguage";
import { getCityName } from "@/utils/cities";
import { joinParts } from "@/utils/text";

function StudioCard({ studio }: { studio: DirectoryStudio }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, skills } = studio;
  return (
    <PhotoCard
      cover={{ mediaId: studio.coverId, name: user.name, icon: "aperture" }}
      badge={user.hasStudioBadge ? t("common.verifiedStudio") : undefined}
      avatar={user}
      onPress={() => navigation.navigate("PublicProfile", { userId: user.id })}
    >
      <UserName user={user} numberOfLines={2} />
      {skills.length > 0 && (
        <AppText variant="secondary" color="secondary" numberOfLines={1}>
          {joinParts(...skills)}
        </AppText>
      )}
      <Rating average={studio.ratingAverage} count={studio.ratingCount} />
    </PhotoCard>
  );
}

export function StudioDirectory({
  cityId,
  onChangeCity,
}: {
  cityId: string;
  onChangeCity: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const city = getCityName(cityId, useLanguage());
  const [searchText, setSearchText] = useState("");
  const name = useDebouncedValue(searchText.trim()) || undefined;
  const studios = useStudios({ cityId, name });
  return (
    <PagedList
      query={studios}
      layout="grid"
      header={
        <SearchField
          value={searchText}
          onChange={setSearchText}
          placeholder={t("hire.studios.search", { city })}
        />
      }
      getKey={(studio) => studio.user.id}
      renderItem={(studio) => <StudioCard studio={studio} />}
      empty={
        name ? (
          <NoMatchesState onClear={() => setSearchText("")} />
        ) : (
          <EmptyState
            icon="aperture"
            title={t("hire.studios.emptyTitle", { city })}
            message={t("hire.studios.emptyMessage")}
            action={{ label: t("hire.studios.changeCity"), onPress: onChangeCity }}
          />
        )
      }
    />
  );
}
