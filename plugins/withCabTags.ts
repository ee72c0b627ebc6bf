import path from 'node:path';

import {
  AndroidConfig,
  CodeGenerator,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withMainActivity,
  withPlugins,
  XML,
} from 'expo/config-plugins';

const TECH_DISCOVERED = 'android.nfc.action.TECH_DISCOVERED';
/** A tag that holds a record of this type opens Binnacle, whatever other apps read tags. */
const CAB_TAG_MEDIA_TYPE = 'application/vnd.binnacle.cab';

/** A tag must have all of one list. Plain NfcA is left out, since every bank card has it. */
const TECH_LISTS = [
  ['NfcA', 'Ndef'],
  ['NfcA', 'NdefFormatable'],
  ['NfcA', 'MifareUltralight'],
  ['NfcV'],
];

const named = (name: string) => [{ $: { 'android:name': name } }];

const withTagFilters: ConfigPlugin = (config) =>
  withAndroidManifest(config, (android) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(android.modResults);
    const others = (activity['intent-filter'] ?? []).filter(
      ({ action }) => !action?.[0]?.$['android:name'].startsWith('android.nfc.'),
    );
    Object.assign(activity, {
      'intent-filter': [
        ...others,
        { action: named(TECH_DISCOVERED) },
        {
          action: named('android.nfc.action.NDEF_DISCOVERED'),
          category: named('android.intent.category.DEFAULT'),
          data: [{ $: { 'android:mimeType': CAB_TAG_MEDIA_TYPE } }],
        },
      ],
      'meta-data': [
        { $: { 'android:name': TECH_DISCOVERED, 'android:resource': '@xml/cab_tags' } },
      ],
    });
    return android;
  });

const withTechLists: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (android) => {
      const folder = await AndroidConfig.Paths.getResourceFolderAsync(
        android.modRequest.projectRoot,
      );
      const lists = TECH_LISTS.map((list) => ({
        tech: list.map((tech) => `android.nfc.tech.${tech}`),
      }));
      await XML.writeXMLAsync({
        path: path.join(folder, 'xml/cab_tags.xml'),
        xml: { resources: { 'tech-list': lists } },
      });
      return android;
    },
  ]);

// Android hands an activity its first intent again when it is reopened from Recents or recreated,
// and the library reads that intent at each start(). Yesterday's tap would clock the driver in.
const FORGET_TAG = 'intent.removeExtra(android.nfc.NfcAdapter.EXTRA_TAG)';
const ACTIVITY_EDITS = [
  {
    tag: 'cab-tag-reopened',
    anchor: /super\.onCreate\(/,
    newSrc: `    val fromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (fromRecents || savedInstanceState != null) ${FORGET_TAG}`,
  },
  {
    tag: 'cab-tag-paused',
    anchor: /override fun onCreate\(/,
    newSrc: `  override fun onPause() {
    ${FORGET_TAG}
    super.onPause()
  }`,
  },
];

const withOpeningTagUsedOnce: ConfigPlugin = (config) =>
  withMainActivity(config, (android) => {
    android.modResults.contents = ACTIVITY_EDITS.reduce(
      (src, edit) =>
        CodeGenerator.mergeContents({ ...edit, src, offset: 0, comment: '//' }).contents,
      android.modResults.contents,
    );
    return android;
  });

/** On Android, a tap on a cab tag opens the app. */
const withCabTags: ConfigPlugin = (config) =>
  withPlugins(config, [withTagFilters, withTechLists, withOpeningTagUsedOnce]);

export default withCabTags;
