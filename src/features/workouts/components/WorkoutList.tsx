import type { ComponentProps, ReactElement } from "react";
import { SectionList } from "@/shared/components/SectionList";
import type { ListedWorkout } from "../helpers/discovery";
import { WorkoutRow } from "./WorkoutRow";

type WorkoutListProps = Omit<
  ComponentProps<typeof SectionList<ListedWorkout>>,
  "getItemKey" | "renderItem"
> & {
  isPicker: boolean;
};

export function WorkoutList({ isPicker, ...listProps }: WorkoutListProps): ReactElement {
  return (
    <SectionList
      {...listProps}
      getItemKey={(workout) => workout.id}
      renderItem={(workout) => <WorkoutRow workout={workout} isPicker={isPicker} />}
    />
  );
}
