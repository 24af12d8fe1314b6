packId: winds-and-brass
category: synth
sounds:
  - id: andean-pipes
    name: Andean Pipes
    tags: [wind, pan-flute, world, breath]
    sources: [{ type: sample, sampleSetId: pan-pipes }]
    envelope: { decaySeconds: 1.5, sustainLevel: 0.7, releaseSeconds: 0.3 }
    filter: { cutoffHz: 9000 }
    effects:
      - { type: delay, wet: 0.18, params: { timeSeconds: 0.4 } }
      - { type: reverb, wet: 0.3, params: { decaySeconds: 3.2 } }
    level: 4.2

  - id: shakuhachi
    name: Shakuhachi
    tags: [wind, flute, bamboo, world, breath, continuous-pitch]
    sources: [{ type: sample, sampleSetId: shakuhachi }]
    envelope: { releaseSeconds: 0.35 }
    filter: { cutoffHz: 9000 }
    modulation: { velocityToCutoffOctaves: 1.5 }
    voiceMode: mono
    glideSeconds: 0.05
    effects: &hall [{ type: reverb, wet: 0.27, params: { decaySeconds: 2.6 } }]
    level: 3.2

  - id: pearwood-recorder
    name: Pearwood Recorder
    tags: [wind, woodwind, flute, baroque, breath]
    sources: [{ type: sample, sampleSetId: recorder, semitones: 12 }]
    envelope: { releaseSeconds: 0.08 }
    modulation: { velocityToLevel: 0.35, breathToCutoffOctaves: 0.5 }
    effects: &room [{ type: reverb, wet: 0.16, params: { decaySeconds: 1.4 } }]
    level: 2.41

  - id: blackwood-clarinet
    name: Blackwood Clarinet
    tags: [wind, woodwind, reed, breath, continuous-pitch]
    sources: [{ type: sample, sampleSetId: clarinet }]
    envelope: &tongued { releaseSeconds: 0.12 }
    filter: { cutoffHz: 7000 }
    effects: *room
    level: 3.1

  - id: principal-oboe
    name: Principal Oboe
    tags: [wind, woodwind, reed, orchestral, breath]
    sources: [{ type: sample, sampleSetId: oboe }]
    envelope: *tongued
    filter: { cutoffHz: 9000 }
    modulation: { velocityToCutoffOctaves: 1.5 }
    effects: *hall
    level: 3.3

  - id: bassoon
    name: Bassoon
    tags: [wind, woodwind, reed, orchestral, bass, breath]
    sources: [{ type: sample, sampleSetId: bassoon }]
    envelope: *tongued
    filter: { cutoffHz: 5000 }
    modulation: { velocityToCutoffOctaves: 1.5 }
    effects: *room
    level: 3.2

  - id: apricot-duduk
    name: Apricot Duduk
    tags: [wind, reed, world, cinematic, breath, continuous-pitch]
    sources: [{ type: sample, sampleSetId: duduk }]
    envelope: { releaseSeconds: 0.3 }
    filter: { cutoffHz: 5000 }
    modulation: { lfo: { rateHz: 4.6, pitchCents: 14, delaySeconds: 0.7 } }
    voiceMode: mono
    glideSeconds: 0.12
    effects: [{ type: reverb, wet: 0.36, params: { decaySeconds: 5 } }]
    level: 3.2

  - id: bebop-alto
    name: Bebop Alto
    tags: [wind, saxophone, reed, jazz, breath, continuous-pitch]
    sources: [{ type: sample, sampleSetId: alto-sax }]
    envelope: *tongued
    filter: { cutoffHz: 10000 }
    voiceMode: mono
    glideSeconds: 0.015
    effects: *room
    level: 3.1

  - id: last-orders-tenor
    name: Last Orders Tenor
    tags: [wind, saxophone, reed, ballad, breath, continuous-pitch]
    sources: [{ type: sample, sampleSetId: tenor-sax }]
    envelope: { attackSeconds: 0.03, releaseSeconds: 0.2 }
    filter: { cutoffHz: 6000 }
    modulation:
      {
        velocityToCutoffOctaves: 1.5,
        lfo: { rateHz: 4.6, pitchCents: 10, amplitudeDepth: 0.12, delaySeconds: 0.6 },
      }
    voiceMode: mono
    glideSeconds: 0.03
    effects: *hall
    level: 3.4

  - id: chicago-harmonica
    name: Chicago Harmonica
    tags: [wind, reed, blues, breath, continuous-pitch]
    sources: [{ type: sample, sampleSetId: harmonica }]
    envelope: { releaseSeconds: 0.1 }
    filter: { cutoffHz: 3600, resonance: 0.25 }
    effects:
      - { type: distortion, wet: 0.6, params: { drive: 0.45, toneHz: 3500 } }
      - { type: delay, wet: 0.2, params: { timeSeconds: 0.11, feedback: 0.1 } }
    level: 3.2

  - id: lead-trumpet
    name: Lead Trumpet
    tags: [brass, solo, breath, continuous-pitch]
    sources: [{ type: sample, sampleSetId: trumpet }]
    envelope: *tongued
    filter: { cutoffHz: 10000 }
    modulation: { breathToCutoffOctaves: 3.5 }
    effects: *hall
    level: 3.3

  - id: harmon-mute
    name: Midnight Mute
    tags: [brass, trumpet, muted, jazz, breath]
    sources: [{ type: sample, sampleSetId: harmon-trumpet }]
    envelope: *tongued
    filter: { cutoffHz: 13000 }
    modulation: { velocityToCutoffOctaves: 1.5 }
    effects: *hall
    level: 3.5

  - id: plunger-trombone
    name: Plunger Trombone
    tags: [brass, muted, wah, jazz, breath, continuous-pitch]
    sources: [{ type: sample, sampleSetId: trombone }]
    envelope: *tongued
    filter: { cutoffHz: 480, resonance: 0.5 }
    modulation:
      {
        keyToCutoff: 0.3,
        filterEnvelope:
          { amountOctaves: 2, attackSeconds: 0.3, decaySeconds: 3, sustainLevel: 0.35 },
      }
    voiceMode: mono
    glideSeconds: 0.06
    effects: *room
    level: 4.2

  - id: velvet-flugelhorn
    name: Velvet Flugelhorn
    tags: [brass, solo, soft, breath, continuous-pitch]
    sources: [{ type: sample, sampleSetId: flugelhorn }]
    envelope: { releaseSeconds: 0.2 }
    filter: { cutoffHz: 6000 }
    effects: *hall
    level: 3.1

  - id: slide-trombone
    name: Slide Trombone
    tags: [brass, solo, breath, continuous-pitch]
    sources: [{ type: sample, sampleSetId: trombone }]
    envelope: *tongued
    filter: { cutoffHz: 8000 }
    modulation: { breathToCutoffOctaves: 3.5 }
    voiceMode: mono
    glideSeconds: 0.14
    effects: *room
    level: 3.2

  - id: street-tuba
    name: Street Tuba
    tags: [brass, bass, breath]
    sources: [{ type: sample, sampleSetId: tuba, semitones: -12 }]
    envelope: { decaySeconds: 1, sustainLevel: 0.7, releaseSeconds: 0.12 }
    filter: { cutoffHz: 3000 }
    modulation: { velocityToCutoffOctaves: 2.5 }
    level: 4.1

  - id: horn-chorale
    name: Horn Chorale
    tags: [brass, french-horn, section, orchestral, breath]
    sources: [{ type: sample, sampleSetId: horn-section }]
    envelope: { attackSeconds: 0.03, releaseSeconds: 0.45 }
    filter: { cutoffHz: 5000 }
    effects: [{ type: reverb, wet: 0.38, params: { decaySeconds: 3, dampingHz: 3500 } }]
    level: 3.3

  - id: soul-revue-horns
    name: Soul Revue Horns
    tags: [brass, section, funk]
    sources: [{ type: sample, sampleSetId: brass-section }]
    envelope: { decaySeconds: 0.9, sustainLevel: 0.7, releaseSeconds: 0.12 }
    modulation: { keyToPan: 0.4 }
    effects: *room
    level: 4.3

  - id: sforzando-swell
    name: Sforzando Swell
    tags: [brass, section, orchestral, crescendo]
    sources:
      [
        {
          type: sample,
          sampleSetId: brass-section,
          envelope: { decaySeconds: 0.7, sustainLevel: 0.4 },
        },
      ]
    envelope: { releaseSeconds: 0.3 }
    filter: { cutoffHz: 800 }
    modulation:
      {
        keyToCutoff: 0.6,
        filterEnvelope: { amountOctaves: 3.5, attackSeconds: 3.5, sustainLevel: 1 },
      }
    effects: *hall
    level: 7.8
