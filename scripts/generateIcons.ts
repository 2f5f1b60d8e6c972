/** Renders every launcher and launch-screen image from src/assets/icon.svg. */
import {mkdirSync, readFileSync} from 'node:fs';
import {dirname} from 'node:path';
import sharp from 'sharp';

const IOS_ASSETS = 'ios/Cuelight/Images.xcassets';
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const ADAPTIVE_LAYER_SIZE_DP = 108;
/** Launchers show the middle 72 dp of a layer, so the icon's 96 units must span that much. */
const ADAPTIVE_VIEW_BOX = '-24 -24 144 144';

const source = readFileSync('src/assets/icon.svg', 'utf8');

function hideElement(id: 'background' | 'mark'): string {
  return source.replace(`id="${id}"`, 'display="none"');
}

async function writeImage(
  svg: string,
  size: number,
  path: string,
  isOpaque = false,
): Promise<void> {
  mkdirSync(dirname(path), {recursive: true});
  const image = sharp(Buffer.from(svg.replace('<svg ', `<svg width="${size}" height="${size}" `)));
  await (isOpaque ? image.removeAlpha() : image).png().toFile(path);
}

async function generateIcons(): Promise<void> {
  // The App Store rejects an icon with an alpha channel.
  await writeImage(source, 1024, `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`, true);
  const roundedIcon = source.replace('id="background"', 'rx="27"');
  await writeImage(roundedIcon, 288, `${IOS_ASSETS}/LaunchIcon.imageset/LaunchIcon.png`);

  const foreground = hideElement('background').replace('0 0 96 96', ADAPTIVE_VIEW_BOX);
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    const directory = `android/app/src/main/res/mipmap-${density}`;
    const size = ADAPTIVE_LAYER_SIZE_DP * scale;
    await writeImage(hideElement('mark'), size, `${directory}/ic_launcher_background.png`, true);
    await writeImage(foreground, size, `${directory}/ic_launcher_foreground.png`);
  }
}

void generateIcons();
