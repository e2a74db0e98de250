import { profileSchema, type ProfileValues } from "@/utils/profileForm";

const values: ProfileValues = {
  role: "freelancer",
  logo: [],
  name: "Zoya Karim",
  roles: ["photographer"],
  cityId: "pk-lahore",
  location: null,
  dayRate: "",
  bio: "",
  skills: "",
};

function listInvalidFields(overrides: Partial<ProfileValues>): PropertyKey[] {
  return profileSchema.safeParse({ ...values, ...overrides }).error?.issues.flatMap(({ path }) => path) ?? [];
}

test("splits skills at Latin and Urdu commas, without blanks or repeats", () => {
  const { skills } = profileSchema.parse({ ...values, skills: "Candid, گمبل، ڈرون,, Candid " });

  expect(skills).toEqual(["Candid", "گمبل", "ڈرون"]);
});

test("reports a freelancer's missing name and roles together", () => {
  expect(listInvalidFields({ name: "", roles: [] })).toEqual(["name", "roles"]);
});

test("a studio needs no crew role", () => {
  expect(listInvalidFields({ role: "studio", roles: [] })).toEqual([]);
});
