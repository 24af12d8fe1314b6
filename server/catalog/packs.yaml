# A pack without a productId is free. The app bundles the synthesised sounds of `core`.
packs:
  - id: core
    name: Core
    description: The synthesised sounds that come with the app.

  - id: stage-essentials
    name: Stage Essentials
    description: A grand piano in three dynamics, with the strings, guitar, bass and flute that most gigs call for.

  - id: chamber
    name: Chamber
    description: Solo and section strings, bowed and plucked, with harp, harpsichord and choir.
    productId: app.versine.mobile.pack.chamber

  - id: tines-and-reeds
    name: Tines and Reeds
    description: Electric pianos and clavinets, with the felt, upright and saloon pianos from the back room.
    productId: app.versine.mobile.pack.tines_and_reeds

  - id: struck-metal
    name: Struck Metal
    description: Bars, bells, pans and gongs, and a few things made of wood and skin.
    productId: app.versine.mobile.pack.struck_metal

  - id: winds-and-brass
    name: Winds and Brass
    description: Flutes, reeds and horns that follow your breath, alone and in sections.
    productId: app.versine.mobile.pack.winds_and_brass

  - id: wood-and-wire
    name: Wood and Wire
    description: Acoustic and electric guitars, basses, and plucked strings from around the world.
    productId: app.versine.mobile.pack.wood_and_wire

  - id: patch-cables
    name: Patch Cables
    description: Leads, sequences, drones and a drum kit from the modular synthesiser. Nothing to download.
    productId: app.versine.mobile.pack.patch_cables
