/** @jest-environment node */
import { existsSync, readFileSync } from 'node:fs';
import { basename, dirname } from 'node:path';
import { XMLValidator } from 'fast-xml-parser';
import { name as moduleName } from '../../app.json';
import { FACES, LANGUAGES } from '../../libs/common/constants/appearance';
import { version } from '../../package.json';
import { inPackage, inRoot } from '../../scripts/paths';
import {
  app,
  captures,
  filesIn,
  objects,
  paths,
  project,
  projectText,
  readIos,
  readPlist,
  targets,
  widgets,
} from './iosProject';

const PLUG_INS_FOLDER = 13;

function readStrings(file: string) {
  return Object.fromEntries(
    readIos(file)
      .trimEnd()
      .split('\n')
      .map(line => {
        const entry = /^"([^"]+)" = "([^"]+)";$/.exec(line);
        if (!entry) {
          throw new Error(`${file} has a bad line: ${line}`);
        }
        return [entry[1], entry[2]];
      }),
  );
}

const fontsOf = ({ resources }: typeof app) =>
  resources.filter(file => file.endsWith('.ttf')).map(file => basename(file));

describe('the Xcode project', () => {
  it('defines every object it mentions, and uses every object it defines', () => {
    const mentions = captures(projectText, /\b([0-9A-F]{24})\b/g);
    const dangling = mentions.filter(id => !objects[id]);
    const unused = Object.keys(objects).filter(
      id => mentions.indexOf(id) === mentions.lastIndexOf(id),
    );
    expect({ dangling, unused }).toEqual({ dangling: [], unused: [] });
  });

  it('names only files that exist, besides those that CocoaPods writes', () => {
    const missing = Object.entries(paths)
      .filter(([id]) => objects[id].sourceTree === '<group>')
      .map(([, file]) => file)
      .filter(file => !file.startsWith('Pods/'))
      .filter(file => !existsSync(inRoot('ios', file)));
    expect(missing).toEqual([]);
  });

  it('gives both targets the version of package.json', () => {
    const versions = captures(projectText, /MARKETING_VERSION = (.*);/g);
    expect(new Set(versions)).toEqual(new Set([version]));
  });

  it('builds and embeds the widgets, before the script that would make a cycle', () => {
    const needs = objects[app.id].dependencies.map(id => objects[id].target);
    expect(needs).toEqual([widgets.id]);
    expect(app.embedded).toEqual(['IbkarWidgets.appex']);

    const order = app.phases.map(phase => phase.name);
    const embedding = order.indexOf('Embed Foundation Extensions');
    expect(app.phases[embedding].dstSubfolderSpec).toBe(PLUG_INS_FOLDER);
    expect(embedding).toBeLessThan(
      order.indexOf('Bundle React Native code and images'),
    );
  });

  it('holds only well-formed XML', () => {
    const broken = filesIn(
      ['Ibkar', 'IbkarWidgets', 'Ibkar.xcodeproj/xcshareddata'],
      /\.(plist|entitlements|xcprivacy|storyboard|xcscheme)$/,
    ).filter(file => XMLValidator.validate(readIos(file)) !== true);
    expect(broken).toEqual([]);
  });
});

describe.each(targets)('the $name target', target => {
  const { name, info } = target;

  it('has its own id, Info.plist and entitlements in each configuration', () => {
    const settings = {
      PRODUCT_BUNDLE_IDENTIFIER:
        target === app ? 'app.ibkar' : 'app.ibkar.widgets',
      INFOPLIST_FILE: `${name}/Info.plist`,
      CODE_SIGN_ENTITLEMENTS: `${name}/${name}.entitlements`,
      TARGETED_DEVICE_FAMILY: '1,2',
    };
    expect(target.configurations).toMatchObject([settings, settings]);
  });

  it('compiles its own and the shared sources, each once', () => {
    expect([...target.sources].sort()).toEqual(
      filesIn([name, 'Shared'], /\.(swift|mm?)$/).sort(),
    );
  });

  it('has a scheme that builds it', () => {
    const built = captures(
      readIos(`Ibkar.xcodeproj/xcshareddata/xcschemes/${name}.xcscheme`),
      /BlueprintIdentifier = "(\w+)"/g,
    );
    expect(new Set(built)).toEqual(new Set([target.id, app.id]));
  });

  it('belongs to the App Group that its code opens', () => {
    const groups = captures(target.code, /"(group\.[\w.]+)"/g);
    expect(groups).toEqual(['group.app.ibkar']);
    expect(
      target.entitlements['com.apple.security.application-groups'],
    ).toEqual(groups);
  });

  it('declares no tracking and no collected data', () => {
    const manifest = `${name}/PrivacyInfo.xcprivacy`;
    expect(target.resources).toContain(manifest);
    expect(readPlist(manifest)).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  it.each(LANGUAGES)('ships every text that it uses in %s', language => {
    const table = target === app ? 'InfoPlist' : 'Localizable';
    const file = `${name}/${language}.lproj/${table}.strings`;
    const used =
      target === app
        ? Object.keys(info).filter(key => /Usage|DisplayName/.test(key))
        : captures(
            target.code,
            /(?:DisplayName\(|description\(|localized: |Resource = )"(.+?)"/g,
          );
    expect(project.knownRegions).toContain(language);
    expect(info.CFBundleLocalizations).toContain(language);
    expect(target.resources).toContain(file);

    const texts = readStrings(file);
    expect(new Set(Object.keys(texts))).toEqual(new Set(used));

    const english = readStrings(`${name}/en.lproj/${table}.strings`);
    for (const key of used.filter(each => /description$/i.test(each))) {
      expect(texts[key] === english[key]).toBe(language === 'en');
    }
  });
});

describe('the app', () => {
  it('bundles and registers every face, and the icon font of its pod', () => {
    const faces = Object.values(FACES).map(face => `${face}.ttf`);
    const icons = 'MaterialDesignIcons.ttf';
    const pod = '@react-native-vector-icons/material-design-icons';
    expect(new Set(fontsOf(app))).toEqual(new Set(faces));
    expect(new Set(app.info.UIAppFonts)).toEqual(new Set([...faces, icons]));
    expect(existsSync(inPackage(pod, 'fonts', icons))).toBe(true);
  });

  it('starts the registered component from a scene, for ibkar:// links', () => {
    const [scene] =
      app.info.UIApplicationSceneManifest.UISceneConfigurations
        .UIWindowSceneSessionRoleApplication;
    const [, delegate] = scene.UISceneDelegateClassName.split('.');
    expect(app.code).toContain(
      `class ${delegate}: UIResponder, UIWindowSceneDelegate`,
    );
    expect(app.code).toContain(`withModuleName: "${moduleName}"`);
    expect(app.info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual(['ibkar']);
  });

  it('may run its background refresh and send time-sensitive alerts', () => {
    expect(app.info.UIBackgroundModes).toEqual(['fetch']);
    expect(app.info.BGTaskSchedulerPermittedIdentifiers).toEqual(
      captures(app.code, /let identifier = "(.+)"/g),
    );
    expect(
      app.entitlements['com.apple.developer.usernotifications.time-sensitive'],
    ).toBe(true);
  });

  it('links AVFoundation, which react-native-sound leaves out', () => {
    expect(app.frameworks.map(file => basename(file))).toContain(
      'AVFoundation.framework',
    );
  });

  it('has every picture and colour that it names', () => {
    const catalogue = 'Ibkar/Images.xcassets';
    const storyboard = `Ibkar/${app.info.UILaunchStoryboardName}.storyboard`;
    expect(app.resources).toEqual(
      expect.arrayContaining([catalogue, storyboard]),
    );

    const sets = filesIn([catalogue], /set\/Contents\.json$/);
    const named = [
      app.configurations[0].ASSETCATALOG_COMPILER_APPICON_NAME,
      ...captures(readIos(storyboard), /(?:image|Color" name)="(\w+)"/g),
      ...captures(app.code, /UIColor\(named: "(\w+)"/g),
    ];
    expect(
      new Set(sets.map(set => basename(dirname(set)).split('.')[0])),
    ).toEqual(new Set(named));

    const missing = sets
      .flatMap(set =>
        captures(readIos(set), /"filename" : "(.+)"/g).map(picture =>
          inRoot('ios', dirname(set), picture),
        ),
      )
      .filter(picture => !existsSync(picture));
    expect(missing).toEqual([]);
  });

  it('has a 1024-pixel icon without transparency, as the App Store demands', () => {
    const RGB = 2;
    const png = readFileSync(
      inRoot('ios/Ibkar/Images.xcassets/AppIcon.appiconset/AppIcon.png'),
    );
    expect({
      width: png.readUInt32BE(16),
      height: png.readUInt32BE(20),
      colourType: png[25],
    }).toEqual({ width: 1024, height: 1024, colourType: RGB });
    expect(png.includes('tRNS')).toBe(false);
  });
});

describe('the widget extension', () => {
  it('bundles and registers exactly the faces that it draws with', () => {
    const drawn = Object.values(FACES)
      .filter(face => widgets.code.includes(`"${face}"`))
      .map(face => `${face}.ttf`);
    expect(drawn).toContain(`${FACES.naskhBold}.ttf`);
    expect(new Set(fontsOf(widgets))).toEqual(new Set(drawn));
    expect(new Set(widgets.info.UIAppFonts)).toEqual(new Set(drawn));
  });

  it('offers WidgetKit each widget, under the name of the file it shows', () => {
    expect(widgets.info.NSExtension.NSExtensionPointIdentifier).toBe(
      'com.apple.widgetkit-extension',
    );
    expect(captures(widgets.code, /^ +(\w+Widget)\(\)$/gm).sort()).toEqual(
      captures(widgets.code, /struct (\w+): Widget \{/g).sort(),
    );
    expect(captures(widgets.code, /kind: SharedFile\.(\w+)/g).sort()).toEqual([
      'names',
      'prayers',
      'tasbih',
    ]);
  });
});
