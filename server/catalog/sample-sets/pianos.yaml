# A looped sample stops decaying at its loop, and the sound's envelope carries on from there. The
# decay times here are therefore longer than those of the real instruments.
sampleSets:
  - id: grand
    rootNotes: [28, 36, 43, 49, 55, 60, 65, 71, 78, 86, 96]
    velocitySplits: [54, 94]
    sampleSeconds: { 28: 1.3, 65: 1.2, 78: 0.92, 96: 0.5 }
    loopSeconds: { 28: 0.55, 65: 0.45, 96: 0.15 }
    model:
      type: string
      inharmonicity:
        &grand-stiffness { 21: 0.00022, 43: 0.00009, 60: 0.0003, 84: 0.0025, 108: 0.016 }
      excitationPosition: 0.118
      excitationCutoffHz: { 21: 1100, 48: 1250, 72: 1500, 84: 1100, 96: 800 }
      excitationOrder: 1.8
      brightness: [0.24, 3.2]
      spectralSlope: 0.85
      decaySeconds: { 21: 70, 48: 42, 60: 28, 84: 10, 108: 3.5 }
      highDecaySeconds: { 21: 3, 60: 4.5, 96: 4 }
      aftersound: 0.42
      promptDecayRatio: 0.14
      unisonCents: 1.1
      body:
        highpassHz: 66
        lowpassHz: 9000
        resonances: [[210, 160, 2], [520, 300, 2], [2400, 2000, 4]]
        ripple: 0.4
      noises:
        - { levelDb: -17, bandHz: [70, 420], decaySeconds: 0.28 }
        - { levelDb: -20, bandHz: [500, 2200], decaySeconds: 0.06 }

  - id: felt
    rootNotes: &piano-roots [29, 37, 44, 50, 56, 61, 67, 73, 80, 87, 96]
    velocitySplits: [80]
    sampleSeconds: &piano-seconds { 29: 2, 67: 1.75, 96: 0.85 }
    loopSeconds: &piano-loops { 29: 0.75, 67: 0.55, 96: 0.2 }
    model:
      type: string
      inharmonicity:
        &upright-stiffness { 21: 0.0005, 45: 0.00018, 60: 0.0004, 84: 0.003, 108: 0.018 }
      excitationPosition: 0.125
      excitationCutoffHz: { 21: 260, 60: 480, 96: 1100 }
      excitationOrder: 2.6
      brightness: [0.6, 1.5]
      decaySeconds: { 21: 50, 60: 22, 108: 4 }
      highDecaySeconds: 1.8
      promptDecayRatio: 0.16
      unisonCents: 1.4
      attackSeconds: 0.007
      body: { highpassHz: 70, resonances: [[180, 140, 3]], ripple: 0.35 }
      noises:
        - { levelDb: -10, bandHz: [60, 260], decaySeconds: 0.22 }
        - { levelDb: -29, bandHz: [600, 2600], decaySeconds: 0.16 }

  - id: upright
    rootNotes: *piano-roots
    velocitySplits: [80]
    sampleSeconds: *piano-seconds
    loopSeconds: *piano-loops
    model: &upright
      type: string
      inharmonicity: *upright-stiffness
      excitationPosition: 0.11
      excitationCutoffHz: { 21: 1100, 60: 1500, 108: 2600 }
      brightness: [0.4, 1.7]
      spectralSlope: 0.85
      decaySeconds: { 21: 40, 60: 18, 108: 3 }
      highDecaySeconds: 2.4
      aftersound: 0.48
      promptDecayRatio: 0.15
      unisonCents: 1.9
      body:
        highpassHz: 135
        lowpassHz: 6000
        resonances: [[420, 220, 4], [1250, 600, 4]]
        ripple: 0.55
      noises:
        - { levelDb: -14, bandHz: [110, 600], decaySeconds: 0.2 }
        - { levelDb: -19, bandHz: [700, 2600], decaySeconds: 0.05 }

  - id: tack
    rootNotes: *piano-roots
    sampleSeconds: *piano-seconds
    loopSeconds: *piano-loops
    model:
      <<: *upright
      inharmonicity: { 21: 0.0005, 45: 0.00018, 60: 0.0003, 84: 0.0013, 108: 0.008 }
      excitationCutoffHz: 4200
      spectralSlope: 0.6
      highDecaySeconds: 3
      aftersound: 0.6
      unisonCents: 9
      noises:
        - { levelDb: -14, bandHz: [110, 600], decaySeconds: 0.2 }
        - { levelDb: -11, bandHz: [2500, 7000], decaySeconds: 0.03 }

  - id: electric-grand
    rootNotes: *piano-roots
    velocitySplits: [80]
    sampleSeconds: *piano-seconds
    loopSeconds: *piano-loops
    model:
      type: string
      inharmonicity: { 21: 0.0008, 48: 0.0003, 60: 0.0003, 84: 0.0012, 108: 0.008 }
      excitationPosition: 0.14
      excitationCutoffHz: { 21: 1400, 60: 2100, 108: 3200 }
      brightness: [0.4, 1.6]
      spectralSlope: 0.7
      decaySeconds: { 21: 60, 60: 32, 108: 5 }
      highDecaySeconds: 3
      aftersound: 0.6
      promptDecayRatio: 0.2
      unisonCents: 0.8
      body: { highpassHz: 110, resonances: [[600, 500, -6], [2300, 1400, 5]] }
      noises: [{ levelDb: -15, bandHz: [150, 1200], decaySeconds: 0.05 }]

  - id: harpsichord
    rootNotes: [31, 37, 43, 49, 55, 60, 65, 70, 76, 82, 88]
    sampleSeconds: { 31: 2, 88: 1.2 }
    loopSeconds: { 31: 0.7, 88: 0.35 }
    model:
      type: string
      inharmonicity: { 31: 0.00001, 88: 0.0002 }
      excitationPosition: 0.11
      excitationCutoffHz: 7000
      excitationOrder: 1.5
      spectralSlope: 0.8
      decaySeconds: { 31: 45, 60: 26, 88: 9 }
      highDecaySeconds: 4.5
      aftersound: 0.6
      unisonCents: 1.2
      octaveLevel: 0.25
      body: { highpassHz: 110, resonances: [[450, 300, 3], [3400, 2000, 3]], ripple: 0.5 }
      noises:
        - { levelDb: -13, bandHz: [1800, 7000], decaySeconds: 0.025 }
        - { levelDb: -20, bandHz: [120, 500], decaySeconds: 0.12 }

  - id: tine
    rootNotes: &electric-roots [31, 38, 44, 50, 56, 62, 68, 75, 83, 92]
    velocitySplits: [58, 98]
    sampleSeconds: &electric-seconds { 31: 1.4, 62: 1.3, 92: 0.75 }
    loopSeconds: &electric-loops { 31: 0.4, 62: 0.2, 92: 0.15 }
    model:
      type: electric-piano
      pickup: magnetic
      pickupOffset: 0.55
      swing: { 31: 2.4, 60: 1.15, 96: 0.35 }
      dynamics: [0.2, 1.9]
      decaySeconds: { 31: 14, 60: 9, 96: 3.5 }
      overtones: [[7.1, -23, 0.09], [20.4, -31, 0.03]]
      body: { highpassHz: 45, lowpassHz: 4800 }
      noises: [{ levelDb: -20, bandHz: [90, 700], decaySeconds: 0.06 }]

  - id: bell-tine
    rootNotes: *electric-roots
    velocitySplits: [84]
    sampleSeconds: *electric-seconds
    loopSeconds: *electric-loops
    model:
      type: electric-piano
      pickup: magnetic
      pickupOffset: 0.17
      swing: { 31: 1.7, 60: 0.85, 96: 0.35 }
      decaySeconds: { 31: 16, 60: 11, 96: 4 }
      overtones: [[7.1, -13, 0.16], [13.9, -19, 0.1], [20.4, -19, 0.05]]
      body: { highpassHz: 60, resonances: [[700, 700, -5], [4500, 4000, 6]] }
      noises: [{ levelDb: -19, bandHz: [2000, 7000], decaySeconds: 0.02 }]

  - id: reed-piano
    rootNotes: *electric-roots
    velocitySplits: [58, 98]
    sampleSeconds: *electric-seconds
    loopSeconds: *electric-loops
    model:
      type: electric-piano
      pickup: electrostatic
      pickupOffset: 1.5
      swing: { 31: 4.5, 60: 2.9, 96: 1.1 }
      dynamics: [0.3, 1.7]
      decaySeconds: { 31: 11, 60: 7, 96: 3 }
      overtones: [[6.27, -30, 0.04]]
      body: { highpassHz: 110, lowpassHz: 4200, resonances: [[1100, 1100, 4]] }
      noises: [{ levelDb: -17, bandHz: [120, 900], decaySeconds: 0.05 }]

  - id: clavinet
    rootNotes: [31, 37, 43, 49, 55, 61, 67, 73, 79, 86]
    velocitySplits: [84]
    sampleSeconds: { 31: 1.3, 86: 0.8 }
    loopSeconds: { 31: 0.5, 86: 0.2 }
    model:
      type: string
      inharmonicity: { 31: 0.00008, 86: 0.0002 }
      # The tangent strikes the end of the string, so no partial is missing.
      excitationPosition: 0.02
      excitationCutoffHz: { 31: 2000, 86: 3600 }
      brightness: [0.45, 1.6]
      spectralSlope: 1.1
      pickupPosition: 0.13
      decaySeconds: { 31: 18, 86: 6 }
      highDecaySeconds: 2
      aftersound: 0.7
      unisonCents: 0
      attackSeconds: 0.001
      body: { highpassHz: 90, lowpassHz: 6500, resonances: [[2400, 1800, 5]] }
      noises: [{ levelDb: -11, bandHz: [250, 2500], decaySeconds: 0.025 }]
