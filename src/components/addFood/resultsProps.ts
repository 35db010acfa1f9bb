import type { FoodDestination, FoodOffer } from "@/src/features/foods/foodOffer";

/** What each section of the Results tab is given. */
export type ResultsProps = {
  /** Trimmed, and long enough to search for. */
  query: string;
  slot: FoodDestination;
  /** The person's own and recent foods listed above, which a section leaves out. */
  listed: FoodOffer[];
  onOpen: (offer: FoodOffer) => void;
  onLog: (offer: FoodOffer) => void;
};
