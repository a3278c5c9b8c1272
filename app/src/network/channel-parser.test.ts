import * as fc from 'fast-check';
import { err, ok } from 'neverthrow';

import { generateCorruptedText } from '../../../test/support/network/corrupted-text';
import { PROPERTY_OPTIONS } from '../../../test/support/property-options';
import { parseChannels, parseRunningChannelId } from './channel-parser';

describe('parseChannels', () => {
  const APPS_XML = `<apps>
    <app id="tvinput.hdmi1" type="tvin" version="1.0.0">Game\u00a0console</app>
    <app id="012">Films &amp; Series</app>
  </apps>`;

  function parseApps(apps) {
    return parseChannels(`<apps>${apps}</apps>`)._unsafeUnwrap();
  }

  test("lists the channels in the player's order", () => {
    expect(parseChannels(APPS_XML)._unsafeUnwrap()).toEqual([
      { channelId: 'tvinput.hdmi1', name: 'Game console', iconUrl: '/query/icon/tvinput.hdmi1' },
      { channelId: '012', name: 'Films & Series', iconUrl: '/query/icon/012' },
    ]);
  });

  test.each([0, 1, 3000])('reads a list of %i channels', (channelCount) => {
    const apps = Array.from({ length: channelCount }, (_, id) => `<app id="${id}">A &amp; B</app>`);

    expect(parseApps(apps.join(''))).toHaveLength(channelCount);
  });

  test('keeps the first record of a repeated id', () => {
    expect(parseApps('<app id="1">A</app><app id="1">B</app>')).toMatchObject([{ name: 'A' }]);
  });

  test('names an unnamed channel by its id', () => {
    expect(parseApps('<app id="dev"/>')).toMatchObject([{ name: 'dev' }]);
  });

  test('encodes the id in the icon URL', () => {
    expect(parseApps('<app id="../a?b#c">A</app>')[0].iconUrl).toBe('/query/icon/..%2Fa%3Fb%23c');
  });

  test.each(['', '.', '..', '\ud800'])('skips the id %j, which is not a path segment', (id) => {
    expect(parseApps(`<app id="${id}">A</app>`)).toEqual([]);
  });

  test('rejects a truncated list', () => {
    expect(parseChannels('<apps><app id="1">A</app>')).toEqual(err({ kind: 'invalid-response' }));
  });

  test('does not throw for any input', () => {
    const property = fc.property(generateCorruptedText(APPS_XML), (xml) => {
      expect(() => parseChannels(xml)).not.toThrow();
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('parseRunningChannelId', () => {
  test.each([
    ['a channel', '<app id="12">Films</app>', '12'],
    ['a channel under a screensaver', '<screensaver id="5"/><app id="12">Films</app>', '12'],
    ['the home screen without an id', '<app>Roku</app><screensaver id="5"/>', null],
    ['the home screen with its id', '<app id="562859">Home</app>', null],
  ])('reads %s', (_description, content, expectedId) => {
    expect(parseRunningChannelId(`<active-app>${content}</active-app>`)).toEqual(ok(expectedId));
  });

  test('does not throw for any input', () => {
    const validXml = '<active-app><app id="12">Films</app></active-app>';
    const property = fc.property(generateCorruptedText(validXml), (xml) => {
      expect(() => parseRunningChannelId(xml)).not.toThrow();
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
