import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useProfile } from "@/services/api/account";
import type { Result } from "@/services/api/generated";
import { ListRow } from "@/shared/components/ListRow";
import { Text } from "@/shared/components/Text";
import { describeResult } from "@/shared/training/describeResult";
import { ScoreFigure } from "@/shared/training/ScoreFigure";

/** A result with its standing, above a line that dates it. It opens the workout. */
export function DatedResultRow({ result, dateText }: { result: Result; dateText: string }): ReactElement {
  const router = useRouter();
  const { sex } = useProfile();
  return (
    <ListRow
      title={result.workout.name}
      subtitle={[describeResult(result, sex), dateText].map((line) => (
        <Text key={line} variant="caption" color="onSurfaceVariant">
          {line}
        </Text>
      ))}
      trailing={<ScoreFigure score={result} workout={result.workout} />}
      onPress={() => router.push(`/workout/${result.workoutId}`)}
    />
  );
}
