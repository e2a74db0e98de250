import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MultiChoiceField } from "@/components/form/ChoiceField";
import { Stepper } from "@/components/form/Stepper";
import { Stack } from "@/components/layout/Stack";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import type { CrewRole } from "@/constants/crewRoles";
import type { FieldProps } from "@/hooks/useAppForm";
import { useRoleOptions } from "@/hooks/useRoleOptions";
import { type JobValues, MAX_HEADCOUNT } from "@/utils/jobs";

/** Role chips, and a headcount for each chosen role. A role with booked crew stays chosen. */
export function JobRolesField({
  value: roles,
  onChange,
  error,
}: FieldProps<JobValues["roles"]>): ReactElement {
  const { t } = useTranslation();
  const roleOptions = useRoleOptions();

  function chooseRoles(chosenRoles: CrewRole[]): void {
    const keptRoles = roles.filter(({ role, filledCount }) => filledCount > 0 || chosenRoles.includes(role));
    const addedRoles = chosenRoles.filter((chosen) => !roles.some(({ role }) => role === chosen));
    onChange([...keptRoles, ...addedRoles.map((role) => ({ role, headcount: 1, filledCount: 0 }))]);
  }

  function setHeadcount(role: CrewRole, headcount: number): void {
    onChange(roles.map((item) => (item.role === role ? { ...item, headcount } : item)));
  }

  return (
    <Stack>
      <MultiChoiceField
        label={t("jobs.form.roles")}
        options={roleOptions}
        value={roles.map(({ role }) => role)}
        onChange={chooseRoles}
        error={error}
      />
      <RowGroup>
        {roles.map(({ role, headcount, filledCount }) => (
          <Row
            key={role}
            title={t(`common.roles.${role}`)}
            trailing={
              <Stepper
                label={t(`common.roles.${role}`)}
                value={headcount}
                min={Math.max(1, filledCount)}
                max={MAX_HEADCOUNT}
                onChange={(count) => setHeadcount(role, count)}
              />
            }
          />
        ))}
      </RowGroup>
    </Stack>
  );
}
