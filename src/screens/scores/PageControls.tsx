import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "../../components/buttons/IconButton";
import { Chip } from "../../components/chips/Chip";
import { MAX_PDF_ZOOM } from "../../interfaces/PdfView";
import { PageJumpSheet } from "./PageJumpSheet";

const ZOOM_STEP = 0.5;

interface PageControlsProps {
  pageNumber: number;
  pageCount: number;
  zoom: number;
  onPageChange: (pageNumber: number) => void;
  onZoomChange: (zoom: number) => void;
}

export function PageControls({
  pageNumber,
  pageCount,
  zoom,
  onPageChange,
  onZoomChange,
}: PageControlsProps) {
  const { t } = useTranslation();
  const [isJumpOpen, setIsJumpOpen] = useState(false);
  return (
    <View className="w-full max-w-form flex-row items-center justify-between self-center px-3">
      <IconButton
        icon="zoom-out"
        color="textMuted"
        label={t("scores.zoomOut")}
        isDisabled={zoom <= 1}
        onPress={() => onZoomChange(Math.max(zoom - ZOOM_STEP, 1))}
      />
      <View className="flex-row items-center gap-2">
        <IconButton
          icon="chevron-left"
          variant="tonal"
          iconSize={28}
          label={t("scores.previousPage")}
          isDisabled={pageNumber <= 1}
          onPress={() => onPageChange(pageNumber - 1)}
        />
        <View className="min-w-[88px]">
          <Chip
            label={`${pageNumber} / ${pageCount}`}
            aria-label={t("scores.pagePosition", { pageNumber, pageCount })}
            onPress={() => setIsJumpOpen(true)}
          />
        </View>
        <IconButton
          icon="chevron-right"
          variant="tonal"
          iconSize={28}
          label={t("scores.nextPage")}
          isDisabled={pageNumber >= pageCount}
          onPress={() => onPageChange(pageNumber + 1)}
        />
      </View>
      <IconButton
        icon="zoom-in"
        color="textMuted"
        label={t("scores.zoomIn")}
        isDisabled={zoom >= MAX_PDF_ZOOM}
        onPress={() => onZoomChange(Math.min(zoom + ZOOM_STEP, MAX_PDF_ZOOM))}
      />
      {isJumpOpen && (
        <PageJumpSheet
          pageCount={pageCount}
          onJump={onPageChange}
          onClose={() => setIsJumpOpen(false)}
        />
      )}
    </View>
  );
}
