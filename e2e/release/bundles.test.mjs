import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { describe, it } from 'node:test';

/** Returns the paths of the modules in the release export of `platform`, relative to the project. */
function listBundledSources(platform) {
  const directory = `dist/_expo/static/js/${platform}`;
  const mapNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.map'));
  return mapNames.flatMap((mapName) => JSON.parse(readFileSync(`${directory}/${mapName}`, 'utf8')).sources);
}

for (const platform of ['android', 'ios']) {
  describe(`the ${platform} release bundle`, () => {
    const sources = listBundledSources(platform);

    it('contains the device services', () => {
      assert.ok(sources.includes('/src/services/deviceServices.js'));
    });

    it('contains nothing from dev/ or test/', () => {
      assert.deepEqual(
        sources.filter((source) => /^\/(dev|test|e2e|bench)\//.test(source)),
        [],
      );
    });

    it('ships three text fonts and one icon font', () => {
      const { assets } = JSON.parse(readFileSync('dist/metadata.json', 'utf8')).fileMetadata[platform];

      assert.equal(assets.filter(({ ext }) => ext === 'ttf').length, 4);
    });
  });
}
