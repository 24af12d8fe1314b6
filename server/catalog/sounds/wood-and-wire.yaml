packId: wood-and-wire
category: strings
sounds:
  - id: dreadnought
    name: Dreadnought
    tags: [guitar, plucked, steel-string, acoustic]
    sources: [{ type: sample, sampleSetId: steel-guitar }]
    envelope:
      &ringing { attackSeconds: 0.001, decaySeconds: 11, sustainLevel: 0, releaseSeconds: 0.3 }
    modulation: { keyToDecay: 0.4, keyToPan: 0.2 }
    effects: &room [{ type: reverb, wet: 0.13, params: { decaySeconds: 1.3 } }]
    level: 3.6

  - id: canyon-twelve-string
    name: Canyon Twelve-String
    tags: [guitar, plucked, acoustic, jangle]
    sources: [{ type: sample, sampleSetId: twelve-string }]
    envelope: { <<: *ringing, releaseSeconds: 1.2 }
    filter: { cutoffHz: 16000 }
    modulation: { keyToDecay: 0.4, keyToPan: 0.3, velocityToCutoffOctaves: 2 }
    effects: [{ type: reverb, wet: 0.22, params: { decaySeconds: 2.2 } }]
    level: 3.6

  - id: surf-twang
    name: Surf Twang
    tags: [guitar, electric, clean, tremolo]
    sources: [{ type: sample, sampleSetId: solid-body-guitar }]
    envelope: { <<: *ringing, decaySeconds: 14, releaseSeconds: 0.15 }
    modulation: { keyToDecay: 0.3, lfo: { rateHz: 6.2, amplitudeDepth: 0.35 } }
    effects:
      [
        {
          type: reverb,
          wet: 0.3,
          params: { decaySeconds: 2, dampingHz: 4000, preDelaySeconds: 0.035 },
        },
      ]
    level: 4.3

  - id: palm-mute
    name: Palm Mute
    tags: [guitar, electric, muted]
    sources: [{ type: sample, sampleSetId: solid-body-guitar }]
    envelope: { <<: *ringing, decaySeconds: 0.9, releaseSeconds: 0.08 }
    filter: { cutoffHz: 600 }
    modulation:
      {
        keyToCutoff: 0.6,
        velocityToLevel: 0.4,
        velocityToCutoffOctaves: 1,
        filterEnvelope: { amountOctaves: 3, decaySeconds: 0.25 },
      }
    effects: [{ type: distortion, wet: 0.5, params: { drive: 0.4, toneHz: 4000 } }]
    level: 4.7

  - id: full-stack
    name: Full Stack
    tags: [guitar, electric, distortion, lead, continuous-pitch]
    sources:
      - { type: sample, sampleSetId: solid-body-guitar }
      - {
          type: wave,
          shape: sine,
          semitones: 24,
          level: 0.07,
          envelope: { attackSeconds: 4, sustainLevel: 1 },
        }
    envelope: { attackSeconds: 0.001, releaseSeconds: 0.08 }
    modulation: { velocityToLevel: 0.3 }
    voiceMode: mono
    effects:
      - { type: distortion, wet: 1, params: { drive: 0.9, toneHz: 3400 } }
      - { type: delay, wet: 0.2, params: { timeSeconds: 0.38, toneHz: 2500 } }
    level: 0.34

  - id: pedal-steel-swell
    name: Pedal Steel Swell
    tags: [guitar, electric, slide, country, continuous-pitch]
    sources: [{ type: sample, sampleSetId: solid-body-guitar }]
    envelope: { attackSeconds: 0.55, decaySeconds: 30, sustainLevel: 0.3, releaseSeconds: 0.6 }
    modulation:
      {
        pitchEnvelope: { semitones: -1, decaySeconds: 0.35 },
        lfo: { rateHz: 5, pitchCents: 7, delaySeconds: 0.8 },
      }
    effects: [{ type: reverb, wet: 0.3, params: { decaySeconds: 3 } }]
    level: 5.5

  - id: jazz-box
    name: Jazz Box
    tags: [guitar, electric, archtop, warm]
    sources: [{ type: sample, sampleSetId: archtop-guitar }]
    envelope: { <<: *ringing, decaySeconds: 8, releaseSeconds: 0.12 }
    filter: { cutoffHz: 4500 }
    modulation: { keyToDecay: 0.3, velocityToCutoffOctaves: 2 }
    effects: *room
    level: 3.6

  - id: walking-upright
    name: Walking Upright
    tags: [bass, plucked, acoustic, jazz, continuous-pitch]
    sources: [{ type: sample, sampleSetId: upright-bass }]
    envelope: { <<: *ringing, decaySeconds: 6, releaseSeconds: 0.16 }
    modulation: { keyToDecay: 0.3, pitchEnvelope: { semitones: 0.15, decaySeconds: 0.25 } }
    effects: [{ type: reverb, wet: 0.07, params: { decaySeconds: 0.7 } }]
    level: 3.3

  - id: thumb-and-pop
    name: Thumb and Pop
    tags: [bass, electric, slap, funk]
    sources: [{ type: sample, sampleSetId: slap-bass }]
    envelope: { <<: *ringing, decaySeconds: 9, releaseSeconds: 0.06 }
    modulation: { velocityToLevel: 0.5 }
    effects: [{ type: compressor, wet: 1, params: { thresholdDb: -26, ratio: 3, makeupDb: 3 } }]
    level: 2.47

  - id: singing-fretless
    name: Singing Fretless
    tags: [bass, electric, continuous-pitch]
    sources: [{ type: sample, sampleSetId: finger-bass }]
    envelope: { attackSeconds: 0.02, decaySeconds: 26, sustainLevel: 0, releaseSeconds: 0.14 }
    filter: { cutoffHz: 420, resonance: 0.45 }
    modulation:
      {
        keyToCutoff: 0.35,
        filterEnvelope:
          { amountOctaves: 1.7, attackSeconds: 0.35, decaySeconds: 9, sustainLevel: 0.4 },
      }
    voiceMode: mono
    glideSeconds: 0.08
    effects: [{ type: chorus, wet: 0.3, params: { rateHz: 0.5 } }]
    level: 4.8

  - id: bluegrass-banjo
    name: Bluegrass Banjo
    tags: [plucked, folk, country]
    sources: [{ type: sample, sampleSetId: banjo }]
    envelope: { attackSeconds: 0.001, releaseSeconds: 0.7 }
    effects: *room
    level: 5.6

  - id: neapolitan-mandolin
    name: Neapolitan Mandolin
    tags: [plucked, folk, tremolo]
    sources: [{ type: sample, sampleSetId: mandolin }]
    envelope: { <<: *ringing, decaySeconds: 6, releaseSeconds: 0.35 }
    groove: { arpeggiatorMode: up, rate: 1/16T }
    effects: *room
    level: 2.42

  - id: silk-koto
    name: Silk Koto
    tags: [plucked, zither, world, continuous-pitch]
    sources: [{ type: sample, sampleSetId: koto }]
    envelope: { attackSeconds: 0.001, releaseSeconds: 4 }
    filter: { cutoffHz: 12000 }
    modulation:
      {
        velocityToCutoffOctaves: 2,
        keyToPan: 0.3,
        pitchEnvelope: { semitones: 0.25, decaySeconds: 0.25 },
      }
    effects: &hall [{ type: reverb, wet: 0.22, params: { decaySeconds: 2.4 } }]
    level: 4.6

  - id: cimbalom
    name: Cimbalom
    tags: [dulcimer, hammered, zither, world]
    sources: [{ type: sample, sampleSetId: hammered-dulcimer }]
    envelope: { <<: *ringing, decaySeconds: 9, releaseSeconds: 5 }
    filter: { cutoffHz: 13000 }
    modulation: { velocityToCutoffOctaves: 2.2, keyToDecay: 0.3, keyToPan: 0.4 }
    effects: *hall
    level: 3.8
