import { sumGearValues } from "@/utils/gear";

test("sums each currency separately", () => {
  const items = [
    { value: 100, currency: "PKR" },
    { value: 5, currency: "AED" },
    { value: 20, currency: "PKR" },
  ];

  expect(sumGearValues(items)).toEqual([
    ["PKR", 120],
    ["AED", 5],
  ]);
});
