import type { ReactElement } from "react";
import { Card } from "@/shared/components/Card";
import { Skeleton } from "@/shared/components/Skeleton";
import { Column, Row } from "@/shared/components/Stack";
import { GRAM_MACRO_NAMES } from "@/utils/macros";

export function TotalsSkeleton(): ReactElement {
  return (
    <Card>
      <Skeleton width="50%" height={40} />
      <Skeleton height={8} />
      <Row gap="md">
        {GRAM_MACRO_NAMES.map((name) => (
          <Column key={name} isFlexible>
            <Skeleton height={72} />
          </Column>
        ))}
      </Row>
    </Card>
  );
}
