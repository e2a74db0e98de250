import { computeDistanceKm } from "@/utils/distance";

const lahore = { lat: 31.558, lng: 74.351 };
const karachi = { lat: 24.861, lng: 67.01 };

describe("computeDistanceKm", () => {
  it("returns zero for identical coordinates", () => {
    expect(computeDistanceKm(lahore, lahore)).toBe(0);
  });

  it("returns the great-circle distance between two cities", () => {
    expect(computeDistanceKm(lahore, karachi)).toBeCloseTo(1035, -1);
  });

  it("takes the short path across the antimeridian", () => {
    expect(computeDistanceKm({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(111.2, 1);
  });

  it("returns half the circumference for antipodal points", () => {
    expect(computeDistanceKm({ lat: 8, lng: 0 }, { lat: -8, lng: 180 })).toBeCloseTo(20015, 0);
  });
});
