import { buildDeliverable } from "@/dev/testing/projects";
import { getDeliverableGroup, sortDeliverables } from "@/utils/deliverables";

const TODAY = "2027-03-10";

test("overdue deliverables come first and handed-over ones last", () => {
  const handedOver = buildDeliverable({ dueDate: "2027-01-01", status: "handed_over" });
  const upcoming = buildDeliverable({ dueDate: "2027-04-01" });
  const overdue = buildDeliverable({ dueDate: "2027-03-09" });

  expect(sortDeliverables([handedOver, upcoming, overdue], TODAY)).toEqual([overdue, upcoming, handedOver]);
});

test("a deliverable is not overdue on its due date", () => {
  expect(getDeliverableGroup(buildDeliverable({ dueDate: TODAY }), TODAY)).toBe("upcoming");
});
