import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useCacheQuery } from "@/sync/hooks";

interface CreateAction {
  label: string;
  onPress: () => void;
}

/** Returns `action`, or the action that creates a project while the user has no open one to add to. */
export function useCreateInProject(action: CreateAction): CreateAction {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: hasOpenProject = true } = useCacheQuery({
    key: ["hasOpenProject"],
    tables: ["project"],
    read: async (connection) => {
      const sql = "SELECT id FROM project WHERE data ->> 'status' <> 'closed' LIMIT 1";
      return (await connection.getAllAsync(sql, [])).length > 0;
    },
  });
  return hasOpenProject
    ? action
    : { label: t("projects.create"), onPress: () => navigation.navigate("ProjectForm") };
}
