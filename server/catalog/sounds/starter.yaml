packId: core
category: synth
sounds:
  # The reference tone: tests and the audit rely on it staying one plain sine.
  - id: sine
    name: Pure Sine
    tags: [reference]
    sources: [{ type: wave, shape: sine }]

  - id: glass-keys
    name: Glass Keys
    category: keys
    tags: [electric-piano]
    sources:
      - { type: fm, ratio: 1, index: 1.4, indexEnvelope: { decaySeconds: 3 } }
      - { type: fm, ratio: 14, index: 0.6, level: 0.25, envelope: { decaySeconds: 0.8 } }
    envelope: { attackSeconds: 0.002, decaySeconds: 7, sustainLevel: 0, releaseSeconds: 0.3 }
    effects: [{ type: chorus, wet: 0.25 }]

  - id: saw-lead
    name: Saw Lead
    tags: [lead, continuous-pitch]
    sources: [{ type: wave, shape: sawtooth }]
    filter: { cutoffHz: 3200, resonance: 0.2 }
    voiceMode: mono
    glideSeconds: 0.04
    effects: [{ type: delay, wet: 0.18 }]

  - id: string-machine
    name: String Machine
    category: strings
    tags: [ensemble]
    sources:
      - { type: wave, shape: sawtooth, unison: { voiceCount: 3, detuneCents: 12, stereoSpread: 0.7 } }
    envelope: { attackSeconds: 0.2, releaseSeconds: 0.9 }
    filter: { cutoffHz: 5000 }
    effects: [{ type: chorus, wet: 0.4 }]

  - id: warm-pad
    name: Warm Pad
    category: pads
    tags: [warm]
    sources:
      - { type: wave, shape: sawtooth, unison: { voiceCount: 2, detuneCents: 9, stereoSpread: 0.6 } }
      - { type: wave, shape: triangle, level: 0.6 }
    envelope: { attackSeconds: 0.5, releaseSeconds: 1.8 }
    filter: { cutoffHz: 1100 }

  - id: night-wind
    name: Night Wind
    category: fx
    tags: [unpitched]
    sources: [{ type: noise, color: pink }]
    envelope: { attackSeconds: 0.6, releaseSeconds: 2 }
    filter: { type: bandpass, cutoffHz: 700, resonance: 0.5 }
    modulation: { keyToCutoff: 1 }

  - id: studio-kit
    name: Studio Kit
    category: drums
    tags: [kit]
    sources: [{ type: drums }]
