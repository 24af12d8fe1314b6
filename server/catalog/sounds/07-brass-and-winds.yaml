# Fixed layer filters stand for the formants of a bell or bore, and breath opens the sound's filter.
packId: core
category: synth
sounds:
  - id: stadium-brass
    name: Stadium Brass
    tags: [brass, analog, eighties]
    sources:
      - type: wave
        shape: sawtooth
        unison: { voiceCount: 3, detuneCents: 11, stereoSpread: 0.7 }
    envelope: { attackSeconds: 0.008, releaseSeconds: 0.28 }
    filter: { cutoffHz: 2600, resonance: 0.1 }
    modulation:
      filterEnvelope:
        amountOctaves: 1.8
        attackSeconds: 0.03
        decaySeconds: 1.5
        sustainLevel: 0.5
      keyToCutoff: 0.4
      velocityToCutoffOctaves: 1.2
      velocityToLevel: 0.4
    effects: [{ type: reverb, wet: 0.2, params: { decaySeconds: 2.2 } }]
    level: 0.63

  - id: savanna-horns
    name: Savanna Horns
    tags: [brass, analog, soft]
    sources:
      - type: wave
        shape: sawtooth
        unison: { voiceCount: 2, detuneCents: 7, stereoSpread: 0.5 }
    envelope: { attackSeconds: 0.035, decaySeconds: 2, sustainLevel: 0.7, releaseSeconds: 0.3 }
    filter: { cutoffHz: 480, resonance: 0.12 }
    modulation:
      filterEnvelope:
        amountOctaves: 2
        attackSeconds: 0.09
        decaySeconds: 1.6
        sustainLevel: 0.3
      keyToCutoff: 0.7
      velocityToCutoffOctaves: 1
      pitchEnvelope: { semitones: -0.5, decaySeconds: 0.12 }
      velocityToLevel: 0.5
    effects:
      - { type: chorus, wet: 0.3 }
      - { type: reverb, wet: 0.22, params: { decaySeconds: 2.4 } }
    level: 0.82

  - id: neon-skyline
    name: Neon Skyline
    tags: [brass, cinematic, continuous-pitch]
    sources:
      - type: wave
        shape: sawtooth
        unison: { voiceCount: 2, detuneCents: 6, stereoSpread: 0.4 }
      - { type: wave, shape: pulse, pulseWidth: 0.4, semitones: -12, level: 0.3 }
    envelope: { attackSeconds: 0.18, releaseSeconds: 2.8 }
    filter: { cutoffHz: 520, resonance: 0.3 }
    modulation:
      filterEnvelope:
        amountOctaves: 2.6
        attackSeconds: 0.9
        decaySeconds: 7
        sustainLevel: 0.45
      keyToCutoff: 0.6
      velocityToCutoffOctaves: 1
      velocityToLevel: 0.4
      lfo: { rateHz: 5, delaySeconds: 1, pitchCents: 12 }
    effects: [{ type: reverb, wet: 0.42, params: { decaySeconds: 6.5 } }]
    level: 0.89

  - id: horn-section
    name: Horn Section
    tags: [brass, section, funk, breath]
    sources:
      - type: wave
        shape: sawtooth
        unison: { voiceCount: 3, detuneCents: 8, stereoSpread: 0.6 }
        filter: { cutoffHz: 1300, resonance: 0.12 }
        level: 1.5
      - type: wave
        shape: sawtooth
        semitones: -12
        level: 0.4
        filter: { type: lowpass, cutoffHz: 1800 }
    envelope: { attackSeconds: 0.018, decaySeconds: 0.7, sustainLevel: 0.6, releaseSeconds: 0.1 }
    filter: { cutoffHz: 2600 }
    modulation:
      filterEnvelope:
        amountOctaves: 1.6
        attackSeconds: 0.035
        decaySeconds: 0.5
        sustainLevel: 0.45
      velocityToCutoffOctaves: 2
      breathToCutoffOctaves: 3
      pitchEnvelope: { semitones: -0.8, decaySeconds: 0.09 }
    effects: [{ type: reverb, wet: 0.14, params: { decaySeconds: 1.2 } }]
    level: 1.36

  - id: bright-trumpet
    name: Bright Trumpet
    tags: [brass, trumpet, breath, continuous-pitch]
    sources:
      - type: harmonics
        amplitudes:
          [
            0.45,
            0.75,
            1,
            0.95,
            0.8,
            0.6,
            0.45,
            0.32,
            0.25,
            0.21,
            0.17,
            0.15,
            0.12,
            0.1,
            0.09,
            0.07,
            0.06,
            0.05,
            0.04,
            0.04,
            0.029,
            0.025,
            0.021,
            0.017,
            0.014,
            0.012,
          ]
    envelope: { attackSeconds: 0.025, releaseSeconds: 0.09 }
    filter: { cutoffHz: 1400 }
    modulation:
      filterEnvelope:
        amountOctaves: 1.7
        attackSeconds: 0.05
        decaySeconds: 0.6
        sustainLevel: 0.75
      keyToCutoff: 0.5
      velocityToCutoffOctaves: 1.5
      breathToCutoffOctaves: 3
      velocityToLevel: 0.4
      pitchEnvelope: { semitones: -0.7, decaySeconds: 0.07 }
      lfo: { rateHz: 5.6, delaySeconds: 0.5, pitchCents: 10 }
    voiceMode: mono
    glideSeconds: 0.02
    effects: [{ type: reverb, wet: 0.18, params: { decaySeconds: 1.8 } }]
    level: 0.61

  - id: cup-mute
    name: Cup Mute
    tags: [brass, trumpet, muted, jazz, breath, continuous-pitch]
    sources:
      - type: wave
        shape: pulse
        pulseWidth: 0.08
        filter: { cutoffHz: 1800, resonance: 0.6 }
        level: 1.6
        keyToLevelDb: -3
      - { type: wave, shape: sawtooth, filter: { cutoffHz: 750, resonance: 0.5 }, level: 0.35 }
    envelope: { attackSeconds: 0.03, releaseSeconds: 0.08 }
    filter: { cutoffHz: 6000 }
    modulation:
      velocityToLevel: 0.4
      pitchEnvelope: { semitones: -0.5, decaySeconds: 0.09 }
      lfo: { rateHz: 5.2, delaySeconds: 0.5, pitchCents: 9 }
    voiceMode: mono
    glideSeconds: 0.03
    effects: [{ type: reverb, wet: 0.22, params: { decaySeconds: 1.9 } }]
    level: 1.09

  - id: hunting-horn
    name: Hunting Horn
    tags: [brass, horn, orchestral, breath]
    sources:
      - { type: wave, shape: sawtooth, filter: { cutoffHz: 420, resonance: 0.2 }, level: 1.5 }
      - { type: wave, shape: sine, level: 0.25 }
    envelope: { attackSeconds: 0.06, releaseSeconds: 0.25 }
    filter: { cutoffHz: 620 }
    modulation:
      filterEnvelope: { amountOctaves: 0.9, attackSeconds: 0.1, decaySeconds: 1, sustainLevel: 0.6 }
      keyToCutoff: 0.4
      velocityToCutoffOctaves: 1.2
      breathToCutoffOctaves: 2.2
      velocityToLevel: 0.5
      pitchEnvelope: { semitones: -0.4, decaySeconds: 0.12 }
    effects:
      - type: reverb
        wet: 0.34
        params: { decaySeconds: 2.8, dampingHz: 4000, preDelaySeconds: 0.04 }
    level: 0.92

  - id: tailgate-trombone
    name: Tailgate Trombone
    tags: [brass, trombone, breath, continuous-pitch]
    sources:
      - { type: wave, shape: sawtooth, filter: { cutoffHz: 620, resonance: 0.25 }, level: 1.6 }
      - type: wave
        shape: pulse
        pulseWidth: 0.15
        filter: { cutoffHz: 1500, resonance: 0.35 }
        level: 0.6
    envelope: { attackSeconds: 0.04, releaseSeconds: 0.1 }
    filter: { cutoffHz: 900, resonance: 0.15 }
    modulation:
      filterEnvelope:
        amountOctaves: 1.7
        attackSeconds: 0.11
        decaySeconds: 0.8
        sustainLevel: 0.6
      velocityToCutoffOctaves: 1.5
      breathToCutoffOctaves: 3
      velocityToLevel: 0.4
      pitchEnvelope: { semitones: -1.2, decaySeconds: 0.2 }
    voiceMode: mono
    glideSeconds: 0.16
    effects: [{ type: reverb, wet: 0.13, params: { decaySeconds: 1.3 } }]
    level: 0.89

  - id: oompah-tuba
    name: Oompah Tuba
    tags: [brass, tuba, bass, breath]
    sources:
      - type: harmonics
        amplitudes:
          [
            0.7,
            1,
            0.9,
            0.7,
            0.5,
            0.35,
            0.25,
            0.2,
            0.16,
            0.13,
            0.1,
            0.08,
            0.06,
            0.05,
            0.04,
            0.03,
            0.025,
            0.02,
          ]
    envelope: { attackSeconds: 0.035, decaySeconds: 0.8, sustainLevel: 0.55, releaseSeconds: 0.11 }
    filter: { cutoffHz: 380 }
    modulation:
      filterEnvelope:
        amountOctaves: 1.5
        attackSeconds: 0.05
        decaySeconds: 0.45
        sustainLevel: 0.35
      keyToCutoff: 0.4
      velocityToCutoffOctaves: 1
      velocityToLevel: 0.5
      pitchEnvelope: { semitones: -1, decaySeconds: 0.1 }
    voiceMode: mono
    glideSeconds: 0.02
    effects: [{ type: reverb, wet: 0.13, params: { decaySeconds: 1.2 } }]
    level: 1.33

  - id: silver-flute
    name: Silver Flute
    tags: [wind, flute, breath, continuous-pitch]
    sources:
      - { type: harmonics, amplitudes: [1, 0.42, 0.16, 0.06, 0.03] }
      - type: noise
        color: pink
        level: 0.4
        filter: { cutoffHz: 523, resonance: 0.55, keyToCutoff: 1 }
        envelope: { decaySeconds: 0.25, sustainLevel: 0.35 }
      - { type: noise, level: 0.025, filter: { type: highpass, cutoffHz: 4000 } }
    envelope: { attackSeconds: 0.06, releaseSeconds: 0.13 }
    filter: { cutoffHz: 5000 }
    modulation:
      keyToCutoff: 0.5
      breathToCutoffOctaves: 2.5
      velocityToLevel: 0.4
      lfo: { rateHz: 5.1, delaySeconds: 0.35, pitchCents: 8, amplitudeDepth: 0.18 }
    effects: [{ type: reverb, wet: 0.24, params: { decaySeconds: 2.1 } }]
    level: 0.71

  - id: pan-flute
    name: Pan Flute
    tags: [wind, flute, breath]
    sources:
      - { type: harmonics, amplitudes: [1, 0.03, 0.28, 0.01, 0.07] }
      - type: noise
        level: 1.6
        filter: { cutoffHz: 785, resonance: 0.6, keyToCutoff: 1 }
        envelope: { decaySeconds: 0.3, sustainLevel: 0.22 }
      - type: noise
        level: 0.2
        filter: { cutoffHz: 3500 }
        envelope: { decaySeconds: 0.12, sustainLevel: 0.2 }
    envelope: { attackSeconds: 0.03, decaySeconds: 1, sustainLevel: 0.6, releaseSeconds: 0.2 }
    modulation: { velocityToLevel: 0.4, pitchEnvelope: { semitones: 0.5, decaySeconds: 0.07 } }
    effects:
      - { type: delay, wet: 0.2, params: { timeSeconds: 0.33, feedback: 0.3 } }
      - { type: reverb, wet: 0.3, params: { decaySeconds: 2.8 } }
    level: 0.99

  - id: tin-whistle
    name: Tin Whistle
    tags: [wind, whistle, folk, breath, continuous-pitch]
    sources:
      - { type: harmonics, amplitudes: [1, 0.12, 0.24, 0.04, 0.04], semitones: 12 }
      - { type: noise, level: 0.2, filter: { cutoffHz: 1570, resonance: 0.5, keyToCutoff: 1 } }
    envelope: { attackSeconds: 0.015, releaseSeconds: 0.05 }
    modulation:
      velocityToLevel: 0.25
      breathToCutoffOctaves: 1.2
      pitchEnvelope: { semitones: -1, decaySeconds: 0.06 }
    voiceMode: mono
    glideSeconds: 0.015
    effects: [{ type: reverb, wet: 0.16, params: { decaySeconds: 1.4 } }]
    level: 0.56

  - id: clay-ocarina
    name: Clay Ocarina
    tags: [wind, flute, breath, continuous-pitch]
    sources:
      - { type: harmonics, amplitudes: [1, 0.015, 0.02] }
      - type: noise
        color: pink
        level: 0.3
        filter: { cutoffHz: 1100, resonance: 0.25 }
        envelope: { decaySeconds: 0.2, sustainLevel: 0.4 }
    envelope: { attackSeconds: 0.045, releaseSeconds: 0.09 }
    modulation:
      velocityToLevel: 0.3
      breathToCutoffOctaves: 1
      pitchEnvelope: { semitones: -0.6, decaySeconds: 0.14 }
    voiceMode: mono
    glideSeconds: 0.03
    effects: [{ type: reverb, wet: 0.2, params: { decaySeconds: 1.5, dampingHz: 4000 } }]
    level: 0.63

  - id: chalumeau
    name: Chalumeau
    tags: [wind, clarinet, reed, breath, continuous-pitch]
    sources:
      - type: harmonics
        amplitudes: [1, 0.03, 0.7, 0.06, 0.45, 0.1, 0.2, 0.07, 0.08, 0.03, 0.03]
      - { type: noise, color: pink, level: 0.05, filter: { cutoffHz: 2000 } }
    envelope: { attackSeconds: 0.04, releaseSeconds: 0.09 }
    filter: { cutoffHz: 2500 }
    modulation:
      keyToCutoff: 0.4
      velocityToCutoffOctaves: 1.2
      breathToCutoffOctaves: 2.8
      velocityToLevel: 0.4
    voiceMode: mono
    glideSeconds: 0.02
    effects: [{ type: reverb, wet: 0.17, params: { decaySeconds: 1.6 } }]
    level: 0.67

  - id: pastoral-oboe
    name: Pastoral Oboe
    tags: [wind, oboe, reed, breath, continuous-pitch]
    sources:
      - type: wave
        shape: pulse
        pulseWidth: 0.13
        filter: { cutoffHz: 1150, resonance: 0.45 }
        level: 2
      - type: wave
        shape: pulse
        pulseWidth: 0.13
        filter: { cutoffHz: 3000, resonance: 0.55 }
        level: 0.8
      - { type: wave, shape: sine, level: 0.1 }
    envelope: { attackSeconds: 0.03, releaseSeconds: 0.08 }
    filter: { cutoffHz: 5500 }
    modulation:
      breathToCutoffOctaves: 1.8
      velocityToLevel: 0.4
      lfo: { rateHz: 5.5, delaySeconds: 0.3, pitchCents: 9, amplitudeDepth: 0.1 }
    voiceMode: mono
    glideSeconds: 0.015
    effects: [{ type: reverb, wet: 0.22, params: { decaySeconds: 1.9 } }]
    level: 0.81

  - id: grandfather-bassoon
    name: Grandfather Bassoon
    tags: [wind, bassoon, reed, bass, breath]
    sources:
      - type: wave
        shape: pulse
        pulseWidth: 0.11
        filter: { cutoffHz: 470, resonance: 0.42 }
        level: 2
      - type: wave
        shape: pulse
        pulseWidth: 0.11
        filter: { cutoffHz: 1150, resonance: 0.5 }
        level: 0.7
    envelope: { attackSeconds: 0.03, releaseSeconds: 0.09 }
    filter: { cutoffHz: 2400 }
    modulation: { breathToCutoffOctaves: 1.8, velocityToLevel: 0.4 }
    voiceMode: mono
    glideSeconds: 0.015
    effects: [{ type: reverb, wet: 0.16, params: { decaySeconds: 1.5 } }]
    level: 0.78

  - id: smoky-sax
    name: Smoky Sax
    tags: [wind, saxophone, reed, jazz, breath, continuous-pitch]
    sources:
      - type: wave
        shape: pulse
        pulseWidth: 0.3
        filter: { type: lowpass, cutoffHz: 900, resonance: 0.35 }
      - type: wave
        shape: sawtooth
        filter: { cutoffHz: 1900, resonance: 0.45 }
        level: 0.7
        velocityToLevel: 0.5
      - { type: noise, color: pink, level: 0.3, filter: { cutoffHz: 2800, resonance: 0.15 } }
    envelope: { attackSeconds: 0.04, releaseSeconds: 0.1 }
    filter: { cutoffHz: 4200 }
    modulation:
      velocityToCutoffOctaves: 1.4
      breathToCutoffOctaves: 2.8
      velocityToLevel: 0.4
      pitchEnvelope: { semitones: -1, decaySeconds: 0.16 }
      lfo: { rateHz: 4.9, delaySeconds: 0.4, pitchCents: 17 }
    voiceMode: mono
    glideSeconds: 0.045
    effects:
      - { type: distortion, wet: 0.25, params: { drive: 0.3 } }
      - { type: reverb, wet: 0.2, params: { decaySeconds: 1.8 } }
    level: 0.53

  - id: juke-joint-harp
    name: Juke Joint Harp
    tags: [wind, harmonica, blues, breath, continuous-pitch]
    sources:
      - type: harmonics
        amplitudes:
          [
            0.5,
            0.6,
            1,
            0.45,
            0.8,
            0.35,
            0.4,
            0.2,
            0.26,
            0.07,
            0.19,
            0.05,
            0.13,
            0.03,
            0.1,
            0.024,
            0.07,
            0.017,
            0.05,
            0.013,
            0.04,
            0.009,
          ]
    envelope: { attackSeconds: 0.03, releaseSeconds: 0.07 }
    filter: { type: bandpass, cutoffHz: 1400, resonance: 0.25 }
    modulation:
      breathToCutoffOctaves: 1.5
      velocityToLevel: 0.3
      pitchEnvelope: { semitones: -1.5, decaySeconds: 0.22 }
      lfo: { rateHz: 5.8, delaySeconds: 0.35, cutoffOctaves: 0.6, amplitudeDepth: 0.25 }
    effects:
      - { type: distortion, wet: 0.7, params: { drive: 0.5, toneHz: 3600 } }
      - { type: delay, wet: 0.15, params: { timeSeconds: 0.11, feedback: 0.15 } }
    level: 0.73

  - id: highland-chanter
    name: Highland Chanter
    tags: [wind, bagpipes, folk, reed, continuous-pitch]
    sources:
      - type: wave
        shape: pulse
        pulseWidth: 0.18
        filter: { type: highpass, cutoffHz: 900, resonance: 0.35 }
      - type: wave
        shape: pulse
        pulseWidth: 0.4
        semitones: -12
        level: 0.3
        unison: { voiceCount: 2, detuneCents: 3 }
        filter: { type: lowpass, cutoffHz: 1500 }
    envelope: { attackSeconds: 0.012, releaseSeconds: 0.05 }
    modulation: { velocityToLevel: 0, pitchEnvelope: { semitones: 5, decaySeconds: 0.035 } }
    voiceMode: mono
    effects: [{ type: reverb, wet: 0.18, params: { decaySeconds: 1.8 } }]
    level: 0.54

  - id: street-whistler
    name: Street Whistler
    tags: [wind, whistle, breath, continuous-pitch]
    sources:
      - { type: wave, shape: sine, semitones: 24 }
      - { type: noise, level: 0.4, filter: { cutoffHz: 1046, resonance: 0.85, keyToCutoff: 1 } }
    envelope: { attackSeconds: 0.05, releaseSeconds: 0.1 }
    modulation:
      velocityToLevel: 0.3
      breathToCutoffOctaves: 0.5
      pitchEnvelope: { semitones: -1.5, decaySeconds: 0.14 }
      lfo: { rateHz: 6, delaySeconds: 0.25, pitchCents: 28 }
    voiceMode: mono
    glideSeconds: 0.08
    effects: [{ type: reverb, wet: 0.26, params: { decaySeconds: 2.2 } }]
    level: 0.48
