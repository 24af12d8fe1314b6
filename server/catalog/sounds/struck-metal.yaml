packId: struck-metal
category: keys
sounds:
  - id: motor-vibes
    name: Motor Vibes
    tags: [mallet, vibraphone, jazz]
    sources: [{ type: sample, sampleSetId: vibraphone }]
    envelope: { attackSeconds: 0.001, decaySeconds: 13, sustainLevel: 0, releaseSeconds: 0.5 }
    modulation: { keyToDecay: 0.4, keyToPan: 0.45, lfo: { rateHz: 4.4, amplitudeDepth: 0.45 } }
    effects: &stage [{ type: reverb, wet: 0.18, params: { decaySeconds: 1.8 } }]
    level: 4.2

  - id: bowed-bars
    name: Bowed Bars
    category: pads
    tags: [vibraphone, bowed, glass, continuous-pitch]
    sources:
      - { type: sample, sampleSetId: vibraphone, semitones: 12 }
      - { type: noise, level: 0.05, filter: { cutoffHz: 2093, resonance: 0.9, keyToCutoff: 1 } }
    envelope: { attackSeconds: 0.9, releaseSeconds: 5 }
    effects: &long-hall [{ type: reverb, wet: 0.35, params: { decaySeconds: 5 } }]
    level: 4.5

  - id: rosewood-marimba
    name: Rosewood Marimba
    tags: [mallet, marimba, wood]
    sources: [{ type: sample, sampleSetId: marimba }]
    envelope: &undamped { attackSeconds: 0.001, releaseSeconds: 6 }
    modulation: { keyToPan: 0.5, velocityToLevel: 0.8 }
    effects: *stage
    level: 3.6

  - id: marimba-canon
    name: Marimba Canon
    tags: [mallet, marimba, arpeggio, minimalist]
    sources: [{ type: sample, sampleSetId: marimba }]
    envelope: { attackSeconds: 0.001, releaseSeconds: 1.2 }
    groove: { arpeggiatorMode: down, rate: 1/8T }
    modulation: { keyToPan: 0.8 }
    effects: [{ type: delay, wet: 0.35, params: { timeSeconds: 0.25, feedback: 0.3 } }]
    level: 2.47

  - id: pit-xylophone
    name: Pit Xylophone
    tags: [mallet, xylophone, wood]
    sources: [{ type: sample, sampleSetId: xylophone, semitones: 12 }]
    envelope: *undamped
    filter: { cutoffHz: 16000 }
    modulation: { keyToPan: 0.4, velocityToCutoffOctaves: 2, velocityToLevel: 0.5 }
    effects: *stage
    level: 2.56

  - id: orchestra-bells
    name: Orchestra Bells
    tags: [mallet, glockenspiel, bell]
    sources: [{ type: sample, sampleSetId: glockenspiel, semitones: 12 }]
    envelope: { attackSeconds: 0.001, decaySeconds: 8, sustainLevel: 0, releaseSeconds: 4 }
    modulation: { keyToDecay: 0.3, keyToPan: 0.3 }
    effects: *stage
    level: 3.6

  - id: sugar-plum-celesta
    name: Sugar Plum Celesta
    tags: [celesta, bell, orchestral]
    sources: [{ type: sample, sampleSetId: celesta, semitones: 12 }]
    envelope: { attackSeconds: 0.001, decaySeconds: 6, sustainLevel: 0, releaseSeconds: 0.6 }
    modulation: { keyToDecay: 0.3, keyToPan: 0.3 }
    effects: [{ type: reverb, wet: 0.28, params: { decaySeconds: 2.6 } }]
    level: 3.8

  - id: clockwork-comb
    name: Clockwork Comb
    tags: [music-box, bell, lullaby]
    sources: [{ type: sample, sampleSetId: music-box, semitones: 12 }]
    envelope: *undamped
    modulation: { velocityToLevel: 0.3 }
    effects: [{ type: reverb, wet: 0.14, params: { decaySeconds: 0.6 } }]
    level: 2.91

  - id: gourd-kalimba
    name: Gourd Kalimba
    tags: [kalimba, plucked, world]
    sources: [{ type: sample, sampleSetId: kalimba }]
    envelope: *undamped
    filter: { cutoffHz: 14000 }
    modulation: { velocityToCutoffOctaves: 2 }
    effects: [{ type: reverb, wet: 0.1, params: { decaySeconds: 1 } }]
    level: 3.4

  - id: tenor-pan
    name: Tenor Pan
    tags: [steel-drum, mallet, calypso]
    sources: [{ type: sample, sampleSetId: steel-pan }]
    envelope: *undamped
    modulation: { velocityToLevel: 0.4 }
    effects: *stage
    level: 2.33

  - id: handpan
    name: Handpan
    tags: [steel-drum, meditation, world]
    sources: [{ type: sample, sampleSetId: handpan }]
    envelope: *undamped
    filter: { cutoffHz: 6000 }
    modulation: { velocityToCutoffOctaves: 2.5, velocityToLevel: 0.8 }
    effects: [{ type: reverb, wet: 0.25, params: { decaySeconds: 3 } }]
    level: 3.6

  - id: symphonic-chimes
    name: Symphonic Chimes
    tags: [bell, tubular, orchestral, unpitched]
    sources: [{ type: sample, sampleSetId: tubular-bells }]
    envelope: { attackSeconds: 0.001, decaySeconds: 14, sustainLevel: 0, releaseSeconds: 5 }
    filter: { cutoffHz: 1500 }
    modulation:
      {
        keyToCutoff: 0.8,
        velocityToCutoffOctaves: 1.5,
        filterEnvelope: { amountOctaves: 3, decaySeconds: 20 },
      }
    effects: *stage
    level: 3.7

  - id: belfry
    name: Belfry
    tags: [bell, carillon, church, unpitched]
    sources: [{ type: sample, sampleSetId: church-bell }]
    envelope: { attackSeconds: 0.001, decaySeconds: 14, sustainLevel: 0, releaseSeconds: 10 }
    modulation: { keyToDecay: 0.4, velocityToLevel: 0.5 }
    effects:
      - { type: delay, wet: 0.14, params: { timeSeconds: 0.42, feedback: 0.15, toneHz: 1800 } }
      - { type: reverb, wet: 0.25, params: { decaySeconds: 3.5 } }
    level: 3.4

  - id: bronze-gangsa
    name: Bronze Gangsa
    tags: [bell, gamelan, mallet, world, unpitched]
    sources: [{ type: sample, sampleSetId: gamelan }]
    envelope: { attackSeconds: 0.001, decaySeconds: 9, sustainLevel: 0, releaseSeconds: 0.35 }
    filter: { cutoffHz: 14000 }
    modulation: { keyToPan: 0.5, velocityToCutoffOctaves: 2 }
    effects: *stage
    level: 3.7

  - id: temple-bowls
    name: Temple Bowls
    category: pads
    tags: [bell, singing-bowl, meditation, unpitched]
    sources: [{ type: sample, sampleSetId: singing-bowl }]
    envelope: { attackSeconds: 0.002, decaySeconds: 30, sustainLevel: 0, releaseSeconds: 10 }
    modulation: { lfo: { rateHz: 0.3, panDepth: 0.5 } }
    effects: *long-hall
    level: 2.9

  - id: kettledrums
    name: Kettledrums
    category: drums
    tags: [timpani, orchestral, unpitched]
    sources: [{ type: sample, sampleSetId: timpani, semitones: -12 }]
    envelope: *undamped
    modulation:
      { velocityToLevel: 0.9, keyToPan: 0.5, pitchEnvelope: { semitones: 0.5, decaySeconds: 0.6 } }
    effects: [{ type: reverb, wet: 0.28, params: { decaySeconds: 2.4 } }]
    level: 3.3

  - id: great-tam-tam
    name: Great Tam-Tam
    category: fx
    tags: [gong, orchestral, unpitched]
    sources: [{ type: sample, sampleSetId: tam-tam, semitones: -12 }]
    envelope: { attackSeconds: 0.001, decaySeconds: 16, sustainLevel: 0, releaseSeconds: 9 }
    filter: { cutoffHz: 500 }
    modulation:
      {
        velocityToCutoffOctaves: 2,
        filterEnvelope: { amountOctaves: 4.5, attackSeconds: 0.5, decaySeconds: 26 },
      }
    effects: *long-hall
    level: 4.4

  - id: sunken-bell
    name: Sunken Bell
    category: fx
    tags: [bell, underwater, dark, unpitched]
    sources: [{ type: sample, sampleSetId: church-bell, semitones: -19 }]
    envelope: { attackSeconds: 0.04, decaySeconds: 24, sustainLevel: 0, releaseSeconds: 6 }
    filter: { cutoffHz: 520, resonance: 0.45 }
    modulation:
      pitchEnvelope: { semitones: 3, decaySeconds: 9 }
      lfo: { rateHz: 2.7, pitchCents: 35, cutoffOctaves: 0.7 }
    effects:
      [
        { type: chorus, wet: 0.5 },
        { type: reverb, wet: 0.5, params: { decaySeconds: 8, dampingHz: 1500 } },
      ]
    level: 7.8
