packId: chamber
category: strings
sounds:
  - id: solo-violin
    name: Solo Violin
    tags: [bowed, solo, continuous-pitch, breath]
    sources: [{ type: sample, sampleSetId: violin }]
    envelope: { releaseSeconds: 0.35 }
    filter: { cutoffHz: 12000 }
    effects: &recital-room [{ type: reverb, wet: 0.22, params: { decaySeconds: 2 } }]
    level: 3.3

  - id: barn-fiddle
    name: Barn Fiddle
    tags: [bowed, solo, violin, folk, continuous-pitch]
    sources: [{ type: sample, sampleSetId: fiddle }]
    envelope: { releaseSeconds: 0.14 }
    effects: [{ type: reverb, wet: 0.1, params: { decaySeconds: 0.8 } }]
    level: 3.2

  - id: viola-sul-tasto
    name: Viola Sul Tasto
    tags: [bowed, solo, soft, continuous-pitch, breath]
    sources:
      - { type: sample, sampleSetId: viola }
      - { type: noise, color: pink, level: 0.05, filter: { cutoffHz: 2400 } }
    envelope: { attackSeconds: 0.45, releaseSeconds: 0.7 }
    filter: { cutoffHz: 1100 }
    modulation: { keyToCutoff: 0.7, velocityToCutoffOctaves: 1 }
    voiceMode: mono
    glideSeconds: 0.1
    effects: *recital-room
    level: 3.7

  - id: solo-cello
    name: Solo Cello
    tags: [bowed, solo, continuous-pitch, breath]
    sources: [{ type: sample, sampleSetId: cello }]
    envelope: { releaseSeconds: 0.55 }
    filter: { cutoffHz: 8000 }
    effects: *recital-room
    level: 3.1

  - id: arco-bass
    name: Arco Bass
    tags: [bowed, solo, bass, continuous-pitch]
    sources: [{ type: sample, sampleSetId: double-bass }]
    envelope: { releaseSeconds: 0.5 }
    effects: [{ type: reverb, wet: 0.12, params: { decaySeconds: 1.6, dampingHz: 3000 } }]
    level: 3

  - id: erhu
    name: Erhu
    tags: [bowed, solo, world, continuous-pitch]
    sources: [{ type: sample, sampleSetId: erhu }]
    envelope: { releaseSeconds: 0.25 }
    voiceMode: mono
    glideSeconds: 0.11
    effects: [{ type: reverb, wet: 0.25, params: { decaySeconds: 2.8 } }]
    level: 3.3

  - id: con-sordino
    name: Con Sordino
    tags: [bowed, section, muted, soft]
    sources: [{ type: sample, sampleSetId: muted-section }]
    envelope: { attackSeconds: 0.35, releaseSeconds: 1.5 }
    modulation: { keyToPan: -0.45 }
    effects: &concert-hall [{ type: reverb, wet: 0.32, params: { decaySeconds: 3 } }]
    level: 3

  - id: tremolo-ponticello
    name: Tremolo Ponticello
    tags: [bowed, section, suspense]
    sources: [{ type: sample, sampleSetId: ponticello-section }]
    envelope: { releaseSeconds: 0.5 }
    modulation: { keyToPan: -0.45 }
    effects: *concert-hall
    level: 3.1

  - id: spiccato-ostinato
    name: Spiccato Ostinato
    tags: [bowed, short, arpeggio, cinematic]
    sources: [{ type: sample, sampleSetId: fiddle }]
    envelope: { attackSeconds: 0.012, decaySeconds: 0.5, sustainLevel: 0, releaseSeconds: 0.25 }
    filter: { cutoffHz: 5000 }
    groove: { arpeggiatorMode: up, rate: 1/16 }
    effects: [{ type: chorus, wet: 0.3 }, { type: reverb, wet: 0.25 }]
    level: 6.5

  - id: pizzicato-section
    name: Pizzicato Section
    tags: [plucked, section, orchestral]
    sources: [{ type: sample, sampleSetId: pizzicato }]
    envelope: { attackSeconds: 0.001, releaseSeconds: 1.2 }
    modulation: { keyToPan: -0.5, velocityToLevel: 0.8 }
    effects: *concert-hall
    level: 3.2

  - id: pedal-harp
    name: Pedal Harp
    tags: [plucked, harp, orchestral]
    sources: [{ type: sample, sampleSetId: harp }]
    envelope: { attackSeconds: 0.001, decaySeconds: 10, sustainLevel: 0, releaseSeconds: 4 }
    filter: { cutoffHz: 8000 }
    modulation: { keyToDecay: 0.5, keyToPan: 0.4, velocityToCutoffOctaves: 2.2, keyToCutoff: 0.5 }
    effects: *recital-room
    level: 3.5

  - id: flemish-harpsichord
    name: Flemish Harpsichord
    category: keys
    tags: [harpsichord, baroque, plucked]
    sources: [{ type: sample, sampleSetId: harpsichord }]
    envelope: { attackSeconds: 0.001, decaySeconds: 11, sustainLevel: 0, releaseSeconds: 0.25 }
    modulation: { velocityToLevel: 0.15, keyToDecay: 0.45, keyToPan: 0.3 }
    effects: *recital-room
    level: 2.97

  - id: buff-stop
    name: Buff Stop
    category: keys
    tags: [harpsichord, baroque, lute, muted]
    sources: [{ type: sample, sampleSetId: harpsichord }]
    envelope: { attackSeconds: 0.001, decaySeconds: 2.2, sustainLevel: 0, releaseSeconds: 0.2 }
    filter: { cutoffHz: 700 }
    modulation:
      {
        velocityToLevel: 0.15,
        keyToCutoff: 0.8,
        filterEnvelope: { amountOctaves: 3, decaySeconds: 0.6 },
      }
    effects: [{ type: reverb, wet: 0.12, params: { decaySeconds: 1.2 } }]
    level: 4.3

  - id: oratorio-choir
    name: Oratorio Choir
    category: pads
    tags: [choir, voice, aah]
    sources: [{ type: sample, sampleSetId: choir-aah }]
    envelope: { attackSeconds: 0.08, releaseSeconds: 0.9 }
    modulation: { keyToPan: -0.4 }
    effects:
      &cathedral [{ type: reverb, wet: 0.4, params: { decaySeconds: 4.5, preDelaySeconds: 0.04 } }]
    level: 3.3

  - id: evensong
    name: Evensong
    category: pads
    tags: [choir, voice, ooh, soft]
    sources: [{ type: sample, sampleSetId: choir-ooh }]
    envelope: { attackSeconds: 0.3, releaseSeconds: 1.3 }
    modulation: { keyToPan: -0.4 }
    effects: *cathedral
    level: 3.5

  - id: plainchant
    name: Plainchant
    category: pads
    tags: [choir, voice, male, low]
    sources: [{ type: sample, sampleSetId: basses-oh, semitones: -12 }]
    envelope: { attackSeconds: 0.1, releaseSeconds: 0.6 }
    effects: [{ type: reverb, wet: 0.45, params: { decaySeconds: 7, dampingHz: 3000 } }]
    level: 3.2

  - id: vocalise
    name: Vocalise
    category: synth
    tags: [voice, soprano, solo, breath, continuous-pitch]
    sources: [{ type: sample, sampleSetId: soprano }]
    envelope: { releaseSeconds: 0.25 }
    filter: { cutoffHz: 9000 }
    voiceMode: mono
    glideSeconds: 0.08
    effects: *concert-hall
    level: 3.1

  - id: harp-and-halo
    name: Harp and Halo
    category: pads
    tags: [harp, layer, ambient]
    sources:
      - { type: sample, sampleSetId: harp, envelope: { decaySeconds: 8 } }
      - type: harmonics
        amplitudes: [0.2, 1, 0, 0.6, 0, 0.25, 0, 0.3]
        level: 0.12
        unison: { voiceCount: 2, detuneCents: 6, stereoSpread: 1 }
        envelope: { attackSeconds: 1.6, sustainLevel: 1 }
    envelope: { attackSeconds: 0.001, releaseSeconds: 4 }
    effects:
      - { type: delay, wet: 0.25, params: { timeSeconds: 0.48, feedback: 0.5 } }
      - { type: reverb, wet: 0.4, params: { decaySeconds: 6 } }
    level: 4.3

  - id: falling-violins
    name: Falling Violins
    category: fx
    tags: [bowed, horror, glissando, unpitched]
    sources: [{ type: sample, sampleSetId: ponticello-section }]
    envelope: { attackSeconds: 0.05, releaseSeconds: 1.2 }
    modulation:
      pitchEnvelope: { semitones: 19, decaySeconds: 12 }
      lfo: { shape: random, rateHz: 7, pitchCents: 40 }
    effects: *cathedral
    level: 3.2
