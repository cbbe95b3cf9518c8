import { partition } from "es-toolkit";
import { useTranslation } from "react-i18next";

import { PagedCardList } from "../../../components/lists/PagedCardList";
import { Section } from "../../../components/lists/Section";
import { QueryContent } from "../../../components/states/QueryContent";
import type { PieceActivity } from "../../../database/pieces";
import { useCourse } from "../../../hooks/useCourse";
import { useGetPieceActivitiesQuery } from "../../../store/repertoireApi";
import { PieceActivityRow } from "./PieceActivityRow";

const isLesson = ({ activity: { type } }: PieceActivity) => type === "class" || type === "tutoring";

/** Recitals, concerts and exams stand apart, since weekly classes outnumber them. */
export function PieceActivitiesSection({ pieceId }: { pieceId: string }) {
  const { t } = useTranslation();
  const query = useGetPieceActivitiesQuery({ courseId: useCourse().id, pieceId });

  const renderSection = (title: string, items: PieceActivity[]) => (
    <Section title={title} caption={items.length > 1 ? String(items.length) : undefined}>
      <PagedCardList
        items={items}
        renderItem={(item) => <PieceActivityRow key={item.activity.id} item={item} />}
        emptyMessage={t("repertoire.noActivities")}
      />
    </Section>
  );

  return (
    <QueryContent query={query}>
      {(items) => {
        const [classes, performances] = partition(items, isLesson);
        return (
          <>
            {(performances.length > 0 || classes.length === 0) &&
              renderSection(t("repertoire.performances"), performances)}
            {classes.length > 0 && renderSection(t("repertoire.classes"), classes)}
          </>
        );
      }}
    </QueryContent>
  );
}
