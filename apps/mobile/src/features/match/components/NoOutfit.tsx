import { Button, EmptyState, ScreenScroll } from "@/design-system";

import { strings } from "../strings";

interface NoOutfitProps {
  onRetake: () => void;
  onInsist: () => void;
}

export function NoOutfit({ onRetake, onInsist }: NoOutfitProps) {
  const { title, message, insist } = strings.noOutfit;
  return (
    <ScreenScroll>
      <EmptyState icon="hanger" title={title} message={message}>
        <Button label={strings.anotherPhoto} onPress={onRetake} />
        <Button kind="text" label={insist} onPress={onInsist} />
      </EmptyState>
    </ScreenScroll>
  );
}
