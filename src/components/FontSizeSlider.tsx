import {MAX_FONT_SIZE_PT, MIN_FONT_SIZE_PT} from '../types/limits';
import {Slider} from './Slider';

interface Props {
  value: number;
  onChange: (fontSizePt: number) => void;
  onGestureStart?: () => void;
  onGestureEnd?: (fontSizePt: number) => void;
}

export function FontSizeSlider(props: Props) {
  return (
    <Slider
      label="Font size"
      valueText={`${props.value} pt`}
      minimum={MIN_FONT_SIZE_PT}
      maximum={MAX_FONT_SIZE_PT}
      step={1}
      accessibilityStep={2}
      {...props}
    />
  );
}
