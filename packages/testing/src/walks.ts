/** One fix of a walk, in metres from its start. */
export interface WalkStep {
  seconds: number;
  east: number;
  north: number;
  accuracy: number;
  phase: "warmingUp" | "walking" | "standing" | "wild";
}

const PACE_M_PER_S = 1.3;
const WARM_UP_ACCURACIES = [1400, 85, 30];
const WILD_EVERY_S = 47;

/**
 * Four minutes at one fix a second, with the faults that phones show: vague first fixes, a long
 * stop with drift, and now and then a fix that lands far away. A seed always gives the same walk.
 */
export function generateWalk(seed: number): WalkStep[] {
  let draws = 0;
  const random = () => Math.abs(Math.sin(seed * 7.13 + ++draws * 12.9898) * 43_758.5453) % 1;
  let [east, north, course] = [0, 0, random() * 2 * Math.PI];

  return Array.from({ length: 240 }, (_, seconds): WalkStep => {
    const isStanding = seconds >= 100 && seconds < 170;
    if (!isStanding) {
      course += (random() - 0.5) * 0.3;
      east += Math.sin(course) * PACE_M_PER_S;
      north += Math.cos(course) * PACE_M_PER_S;
    }
    const fixOff = (metres: number, accuracy: number, phase: WalkStep["phase"]) => {
      const angle = random() * 2 * Math.PI;
      return {
        seconds,
        east: east + Math.sin(angle) * metres,
        north: north + Math.cos(angle) * metres,
        accuracy,
        phase,
      };
    };
    const warmUp = WARM_UP_ACCURACIES[seconds];
    if (warmUp) {
      return fixOff(Math.min(warmUp, 90), warmUp, "warmingUp");
    }
    return seconds % WILD_EVERY_S === 0
      ? fixOff(80 + random() * 300, 65 + random() * 400, "wild")
      : fixOff(random() * 3, 4 + random() * 6, isStanding ? "standing" : "walking");
  });
}
