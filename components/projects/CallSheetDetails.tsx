import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Avatar } from "@/components/Avatar";
import { Card } from "@/components/Card";
import { ChecklistRow } from "@/components/checklists/ChecklistRow";
import { useChecklistSummaries } from "@/components/checklists/hooks";
import { Icon } from "@/components/Icon";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { SummaryCard } from "@/components/SummaryCard";
import { sizes } from "@/constants/theme";
import { useAction } from "@/hooks/useAction";
import { getServices } from "@/services/registry";
import { type CallSheet, listContacts } from "@/utils/callSheet";
import { formatDate, formatTimeRange } from "@/utils/dateFormat";
import { formatEventTitle } from "@/utils/events";
import { isolateLeftToRight, joinParts } from "@/utils/text";

/** Opens the installed maps app, or else the browser. */
const MAP_SEARCH_URL = "https://www.google.com/maps/search/?api=1&query=";

export function CallSheetDetails({ sheet, isOwner }: { sheet: CallSheet; isOwner: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openUrl = useAction((url: string) => getServices().system.openUrl(url));
  const { id: eventId, projectId, event } = sheet;
  const { data: projectChecklists = [] } = useChecklistSummaries(projectId);
  const checklists = projectChecklists.filter((checklist) => checklist.eventId === eventId);
  const contacts = isOwner ? sheet.contacts : listContacts(sheet);
  const editSheet = (): void => navigation.navigate("CallSheetForm", { eventId });

  return (
    <>
      <SummaryCard
        status={formatDate(event.date, "weekday")}
        title={formatEventTitle(sheet.title, event.name)}
        detail={joinParts(formatTimeRange(event.startTime, event.endTime), !isOwner && sheet.ownerName)}
      />
      <RowGroup>
        {event.venue ? (
          <Row
            icon="location"
            title={event.venue}
            subtitle={t("projects.callSheet.directions")}
            onPress={() => openUrl.run(MAP_SEARCH_URL + encodeURIComponent(event.venue))}
          />
        ) : (
          <Row
            icon="location"
            title={t(isOwner ? "projects.callSheet.addVenue" : "projects.callSheet.noVenue")}
            onPress={
              isOwner ? () => navigation.navigate("ProjectEventForm", { projectId, eventId }) : undefined
            }
          />
        )}
        {checklists.map((checklist) => (
          <ChecklistRow key={checklist.id} checklist={checklist} />
        ))}
        {isOwner && checklists.length === 0 && (
          <Row
            icon="camera"
            title={t("projects.callSheet.addShotList")}
            onPress={() => navigation.navigate("ChecklistForm", { projectId, eventId })}
          />
        )}
      </RowGroup>
      {sheet.notes !== "" && (
        <Section title={t("projects.callSheet.notes")}>
          <Card>
            <AppText align="script">{sheet.notes}</AppText>
          </Card>
        </Section>
      )}
      {(isOwner || contacts.length > 0) && (
        <Section title={t("projects.callSheet.contacts")}>
          <RowGroup>
            {contacts.map(({ name, relation, phone }, index) => (
              <PersonRow
                key={index}
                name={name}
                detail={joinParts(relation, isolateLeftToRight(phone))}
                phone={phone}
              />
            ))}
            {isOwner && <Row icon="create" title={t("projects.callSheet.edit")} onPress={editSheet} />}
          </RowGroup>
        </Section>
      )}
      {sheet.crew.length > 0 && (
        <Section title={t("projects.callSheet.crew")}>
          <RowGroup>
            {sheet.crew.map(({ role, ...member }, index) => (
              <PersonRow key={index} {...member} detail={role ? t(`common.roles.${role}`) : ""} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

interface PersonRowProps {
  name: string;
  detail: string;
  phone: string | null;
  logoId?: string | null;
}

/** With a phone number, the whole row dials it. */
function PersonRow({ name, detail, phone, logoId }: PersonRowProps): ReactElement {
  const { t } = useTranslation();
  const dial = useAction(() => getServices().system.openUrl(`tel:${phone}`));
  return (
    <Row
      leading={<Avatar name={name} logoId={logoId} size={sizes.tile} />}
      title={name || t("common.deletedUser")}
      subtitle={detail}
      trailing={phone && <Icon name="call" color="accent" label={t("common.call")} />}
      hasChevron={false}
      onPress={phone ? dial.run : undefined}
    />
  );
}
