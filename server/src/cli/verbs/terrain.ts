import type { Command } from 'commander';

export function register(program: Command): void {
  program
    .command('terrain')
    .description('bring in elevation files for route profiles')
    .argument('[tiles...]', 'GMTED2010 tiles to download, such as 30N120W (default: the U.S.)')
    .option('--from <folder>', 'copy GeoTIFF and .hgt files from a folder instead')
    .action(async (tiles: string[], { from }: { from?: string }) => {
      if (from && tiles.length > 0) throw new Error('Give tiles to download or --from, not both.');
      const { routeSettings, terrainFolder } = await import('../../planning/settings');
      const { copiesFrom, downloadOf, installTerrain, US_TILES } =
        await import('../../planning/terrain/install');

      const { TERRAIN_URL } = routeSettings(process.env);
      const files = from
        ? await copiesFrom(from)
        : (tiles.length > 0 ? tiles : US_TILES).map((tile) =>
            downloadOf(tile.toUpperCase(), TERRAIN_URL)
          );
      const folder = terrainFolder(process.env);
      console.log(`Bringing terrain into ${folder}`);
      const failed = await installTerrain(files, folder, console.log);
      if (failed > 0) throw new Error(`${failed} of ${files.length} files could not be added.`);
    });
}
