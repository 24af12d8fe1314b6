# Tonewheel registrations are harmonic tables; one with a 16' drawbar sounds an octave down.
packId: core
category: keys
sounds:
  # Drawbars 88 8000 000, with third-harmonic percussion and key click.
  - id: jazz-organ
    name: Jazz Organ
    tags: [organ, tonewheel, jazz]
    sources:
      - type: harmonics
        amplitudes: [1, 1, 1, 0.13, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0.09]
        semitones: -12
      - { type: wave, shape: sine, semitones: 19.02, level: 0.75, envelope: { decaySeconds: 1.1 } }
      - { type: noise, level: 0.22, filter: { cutoffHz: 2600 }, envelope: { decaySeconds: 0.025 } }
    envelope: { attackSeconds: 0.004, releaseSeconds: 0.04 }
    modulation: { velocityToLevel: 0 }
    effects:
      - { type: chorus, wet: 0.3, params: { depth: 0.4 } }
      - { type: distortion, wet: 0.35, params: { drive: 0.3 } }
      - { type: reverb, wet: 0.12, params: { decaySeconds: 1.3 } }
    level: 0.49

  - id: gospel-drawbars
    name: Gospel Drawbars
    tags: [organ, tonewheel, gospel, rotary]
    sources:
      - type: harmonics
        amplitudes: [1, 1, 1, 1, 0, 1, 0, 1, 0, 1, 0, 1, 0, 0, 0, 1]
        semitones: -12
      - { type: noise, level: 0.18, filter: { cutoffHz: 3200 }, envelope: { decaySeconds: 0.025 } }
    envelope: { attackSeconds: 0.004, releaseSeconds: 0.05 }
    modulation:
      velocityToLevel: 0
      lfo: { rateHz: 6.6, pitchCents: 7, amplitudeDepth: 0.22, panDepth: 0.35 }
    effects:
      - { type: chorus, wet: 0.4, params: { rateHz: 6.1, depth: 0.35 } }
      - { type: reverb, wet: 0.16, params: { decaySeconds: 1.8 } }
    level: 0.48

  - id: rock-organ
    name: Rock Organ
    tags: [organ, tonewheel, rock, overdrive]
    sources: [{ type: harmonics, amplitudes: [1, 1, 1, 1], semitones: -12, level: 1.3 }]
    envelope: { attackSeconds: 0.004, releaseSeconds: 0.05 }
    modulation: { velocityToLevel: 0 }
    effects:
      - { type: distortion, wet: 1, params: { drive: 0.58, toneHz: 4800 } }
      - { type: chorus, wet: 0.45, params: { rateHz: 0.9, depth: 0.6 } }
      - { type: reverb, wet: 0.12, params: { decaySeconds: 1.4 } }
    level: 0.3

  - id: slow-rotary-ballad
    name: Slow Rotary Ballad
    tags: [organ, tonewheel, ballad, rotary]
    sources:
      - { type: harmonics, amplitudes: [1, 0.5, 0.25, 0.18, 0.09, 0.09, 0, 0.13] }
      - { type: wave, shape: sine, semitones: 12, level: 0.4, envelope: { decaySeconds: 1.8 } }
    envelope: { attackSeconds: 0.006, releaseSeconds: 0.08 }
    modulation: { velocityToLevel: 0, lfo: { rateHz: 0.75, amplitudeDepth: 0.2, panDepth: 0.4 } }
    effects:
      - { type: chorus, wet: 0.45, params: { rateHz: 0.7, depth: 0.6 } }
      - { type: reverb, wet: 0.2, params: { decaySeconds: 2.2 } }
    level: 0.39

  - id: whistle-stop
    name: Whistle Stop
    tags: [organ, tonewheel, reggae, bubble]
    sources:
      - type: harmonics
        amplitudes: [1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1]
        semitones: -12
      - { type: wave, shape: sine, semitones: 24, level: 0.3 }
    envelope: { attackSeconds: 0.004, releaseSeconds: 0.04 }
    modulation: { velocityToLevel: 0, lfo: { rateHz: 6.8, pitchCents: 10, amplitudeDepth: 0.3 } }
    effects: [{ type: reverb, wet: 0.14, params: { decaySeconds: 1.1 } }]
    level: 0.52

  - id: garage-combo
    name: Garage Combo
    tags: [organ, combo, transistor, sixties]
    sources:
      - { type: wave, shape: pulse, pulseWidth: 0.3 }
      - { type: wave, shape: square, semitones: 12, level: 0.6 }
      - { type: wave, shape: square, semitones: 24, level: 0.3 }
    envelope: { attackSeconds: 0.004, releaseSeconds: 0.03 }
    filter: { type: highpass, cutoffHz: 380, resonance: 0.2 }
    modulation: { velocityToLevel: 0, lfo: { rateHz: 6, pitchCents: 16 } }
    effects: [{ type: reverb, wet: 0.16, params: { decaySeconds: 1.2, dampingHz: 4500 } }]
    level: 0.59

  - id: cathedral-plenum
    name: Cathedral Plenum
    tags: [organ, pipe, church]
    sources:
      - type: harmonics
        amplitudes:
          [
            1,
            0.85,
            0.45,
            0.7,
            0.1,
            0.45,
            0.04,
            0.5,
            0,
            0.05,
            0,
            0.3,
            0,
            0,
            0,
            0.25,
            0,
            0,
            0,
            0,
            0,
            0,
            0,
            0.12,
          ]
        unison: { voiceCount: 2, detuneCents: 3, stereoSpread: 0.6 }
      - { type: harmonics, amplitudes: [1, 0.3, 0.15], semitones: -12, level: 0.7 }
    envelope: { attackSeconds: 0.05, releaseSeconds: 0.35 }
    modulation: { velocityToLevel: 0 }
    effects:
      - type: reverb
        wet: 0.42
        params: { decaySeconds: 5.5, dampingHz: 5000, preDelaySeconds: 0.04 }
    level: 0.47

  - id: stopped-flute
    name: Stopped Flute
    tags: [organ, pipe, church, soft]
    sources:
      - { type: harmonics, amplitudes: [1, 0.02, 0.16, 0, 0.03] }
      - type: wave
        shape: sine
        semitones: 19.02
        level: 0.3
        envelope: { attackSeconds: 0.015, decaySeconds: 0.16 }
      - type: noise
        color: pink
        level: 0.12
        filter: { cutoffHz: 1050, resonance: 0.4, keyToCutoff: 1 }
        envelope: { decaySeconds: 0.3, sustainLevel: 0.3 }
    envelope: { attackSeconds: 0.03, releaseSeconds: 0.16 }
    modulation: { velocityToLevel: 0, keyToPan: 0.3 }
    effects: [{ type: reverb, wet: 0.3, params: { decaySeconds: 3 } }]
    level: 0.55

  - id: trompette-stop
    name: Trompette Stop
    tags: [organ, pipe, reed, fanfare]
    sources:
      - type: harmonics
        amplitudes:
          [
            0.4,
            0.6,
            0.8,
            1,
            0.9,
            0.85,
            0.7,
            0.6,
            0.5,
            0.42,
            0.36,
            0.32,
            0.28,
            0.25,
            0.23,
            0.2,
            0.18,
            0.16,
            0.14,
            0.13,
            0.11,
            0.1,
            0.09,
            0.08,
            0.07,
            0.06,
            0.06,
            0.05,
            0.04,
            0.04,
            0.03,
            0.03,
            0.027,
            0.024,
            0.022,
            0.019,
            0.017,
            0.015,
            0.013,
            0.012,
          ]
    envelope: { attackSeconds: 0.02, releaseSeconds: 0.14 }
    modulation: { velocityToLevel: 0, pitchEnvelope: { semitones: -0.3, decaySeconds: 0.08 } }
    effects:
      - type: reverb
        wet: 0.36
        params: { decaySeconds: 4, dampingHz: 7000, preDelaySeconds: 0.05 }
    level: 0.34

  - id: picture-palace
    name: Picture Palace
    tags: [organ, theatre, tremulant]
    sources:
      - { type: harmonics, amplitudes: [1, 0.1, 0.12] }
      - { type: harmonics, amplitudes: [1, 0.08, 0.1], semitones: 12, level: 0.8 }
      - type: wave
        shape: pulse
        pulseWidth: 0.12
        level: 0.3
        filter: { cutoffHz: 1300, resonance: 0.3 }
    envelope: { attackSeconds: 0.03, releaseSeconds: 0.25 }
    modulation: { velocityToLevel: 0, lfo: { rateHz: 6.3, pitchCents: 26, amplitudeDepth: 0.45 } }
    effects: [{ type: reverb, wet: 0.3, params: { decaySeconds: 2.4 } }]
    level: 0.47

  - id: deep-house-organ
    name: Deep House Organ
    tags: [organ, house, dance]
    sources:
      - type: harmonics
        amplitudes: [1, 0.35, 0.9]
        semitones: -12
        envelope: { decaySeconds: 0.9, sustainLevel: 0.25 }
      - { type: wave, shape: sine, semitones: 12, level: 0.55, envelope: { decaySeconds: 0.35 } }
      - { type: wave, shape: sine, semitones: 19.02, level: 0.25, envelope: { decaySeconds: 0.15 } }
    envelope: { attackSeconds: 0.003, decaySeconds: 2.5, sustainLevel: 0.3, releaseSeconds: 0.09 }
    modulation: { velocityToLevel: 0.3 }
    effects:
      - { type: delay, wet: 0.16, params: { timeSeconds: 0.375, feedback: 0.2, toneHz: 2500 } }
    level: 1.24

  - id: cafe-accordion
    name: Café Accordion
    tags: [accordion, reed, musette, breath]
    sources:
      - type: wave
        shape: pulse
        pulseWidth: 0.22
        unison: { voiceCount: 2, detuneCents: 13, stereoSpread: 0.4 }
      - { type: wave, shape: sawtooth, semitones: -12, level: 0.35 }
    envelope: { attackSeconds: 0.035, releaseSeconds: 0.09 }
    filter: { cutoffHz: 4300, resonance: 0.15 }
    modulation: { velocityToLevel: 0.3, breathToCutoffOctaves: 1.2 }
    effects: [{ type: reverb, wet: 0.13, params: { decaySeconds: 1.1 } }]
    level: 0.65

  - id: bandoneon
    name: Bandoneón
    tags: [accordion, reed, tango, breath]
    sources:
      - { type: harmonics, amplitudes: [0.7, 1, 0.45, 0.6, 0.5, 0.2, 0.3, 0.18, 0.1, 0.1, 0.05] }
      - { type: wave, shape: pulse, pulseWidth: 0.35, semitones: 12, level: 0.55 }
    envelope: { attackSeconds: 0.06, releaseSeconds: 0.07 }
    filter: { cutoffHz: 2500 }
    modulation:
      filterEnvelope: { amountOctaves: 0.8, attackSeconds: 0.2, decaySeconds: 1, sustainLevel: 0.6 }
      velocityToLevel: 0.45
      velocityToCutoffOctaves: 1
    effects: [{ type: reverb, wet: 0.1, params: { decaySeconds: 0.9 } }]
    level: 0.56

  - id: blown-keys
    name: Blown Keys
    tags: [melodica, reed, dub, breath]
    sources:
      - type: harmonics
        amplitudes:
          [
            1,
            0.55,
            0.8,
            0.3,
            0.5,
            0.22,
            0.28,
            0.12,
            0.18,
            0.05,
            0.13,
            0.03,
            0.09,
            0.024,
            0.07,
            0.017,
            0.05,
            0.012,
            0.03,
            0.009,
            0.025,
            0.006,
            0.018,
            0.005,
          ]
      - { type: noise, color: pink, level: 0.07, filter: { cutoffHz: 2200 } }
    envelope: { attackSeconds: 0.025, releaseSeconds: 0.06 }
    filter: { type: highpass, cutoffHz: 420, resonance: 0.2 }
    modulation: { velocityToLevel: 0.35, breathToCutoffOctaves: 0 }
    effects:
      - { type: delay, wet: 0.32, params: { timeSeconds: 0.375, feedback: 0.5, toneHz: 2200 } }
      - { type: reverb, wet: 0.14 }
    level: 0.83
