sampleSets:
  - id: violin
    rootNotes: [55, 59, 63, 67, 71, 75, 79, 83, 88, 94]
    velocitySplits: [80]
    sampleSeconds: 1.8
    loopSeconds: 1.2
    model: &bowed
      type: sustained
      spectralSlope: 0.9
      sourceCutoffHz: 6000
      sourceOrder: 1.5
      brightness: [0.4, 1.4]
      attackSeconds: 0.07
      onsetCents: -6
      vibratoHz: 5.8
      vibratoCents: 9
      jitterCents: 1.6
      shimmer: 0.035
      airDb: -31
      airBandHz: [900, 7000]
      # The air mode, the two corpus modes, the nasal dip and the bridge hill.
      body: &violin-body
        highpassHz: 230
        lowpassHz: 6000
        resonances: [[280, 45, 7], [465, 70, 7], [545, 70, 7], [1400, 600, -2], [2600, 1500, 10]]
        ripple: 0.55
      noises: [{ levelDb: -24, bandHz: [1200, 5000], decaySeconds: 0.16 }]

  # Without vibrato, for players who shape the pitch themselves.
  - id: fiddle
    rootNotes: [55, 59, 63, 67, 71, 75, 79, 83, 88, 94]
    sampleSeconds: 1.7
    loopSeconds: 1.2
    model:
      <<: *bowed
      spectralSlope: 0.8
      attackSeconds: 0.025
      bloomSeconds: 0.02
      vibratoCents: 0
      airDb: -24
      body: { <<: *violin-body, highpassHz: 300, lowpassHz: 7000, ripple: 0.9 }
      noises: [{ levelDb: -13, bandHz: [900, 5000], decaySeconds: 0.12 }]

  - id: viola
    rootNotes: [48, 52, 56, 60, 64, 68, 72, 77, 83]
    sampleSeconds: 2.1
    loopSeconds: 1.4
    model:
      <<: *bowed
      sourceCutoffHz: 3800
      attackSeconds: 0.09
      vibratoHz: 5.4
      body:
        highpassHz: 190
        lowpassHz: 4000
        resonances: [[225, 40, 6], [370, 70, 7], [600, 160, 5], [1650, 800, 8]]
        ripple: 0.7

  - id: cello
    rootNotes: [36, 40, 44, 48, 52, 56, 60, 65, 70, 77]
    velocitySplits: [80]
    sampleSeconds: 1.8
    loopSeconds: 1.2
    model:
      <<: *bowed
      sourceCutoffHz: 3800
      attackSeconds: { 36: 0.13, 77: 0.08 }
      vibratoHz: 5.3
      airDb: -34
      airBandHz: [500, 4500]
      body:
        highpassHz: 88
        lowpassHz: 2700
        resonances: [[102, 20, 6], [190, 50, 7], [400, 120, 5], [800, 350, -1], [1600, 1000, 8]]
        ripple: 0.7

  - id: double-bass
    rootNotes: [28, 33, 38, 43, 48, 53, 59, 66]
    sampleSeconds: 2.2
    loopSeconds: 1.5
    model:
      <<: *bowed
      sourceCutoffHz: 2000
      attackSeconds: 0.13
      vibratoHz: 4.8
      vibratoCents: 6
      airDb: -33
      airBandHz: [300, 3000]
      body:
        highpassHz: 55
        lowpassHz: 2400
        resonances: [[62, 15, 5], [105, 35, 7], [400, 200, 3], [850, 500, 5]]
        ripple: 0.7

  - id: erhu
    rootNotes: [57, 62, 66, 70, 74, 79, 85]
    sampleSeconds: 2
    loopSeconds: 1.3
    model:
      <<: *bowed
      onsetCents: -35
      vibratoHz: 6.2
      vibratoCents: 13
      tremoloDepth: 0.08
      body:
        highpassHz: 480
        lowpassHz: 4200
        resonances: [[950, 350, 12], [1500, 300, -6], [2100, 500, 10]]
        ripple: 0.6

  - id: string-section
    rootNotes: &section-roots [31, 38, 44, 50, 55, 60, 65, 70, 75, 81, 88]
    sampleSeconds: 3
    loopSeconds: 2.3
    model: &section
      <<: *bowed
      playerCount: 7
      # The players' lowest harmonics add in phase, and the others only in power.
      harmonicsDb: [-8, -1]
      attackSeconds: 0.13
      bloomSeconds: 0.1
      onsetCents: 0
      vibratoCents: 10
      jitterCents: 4
      airDb: -30
      body: &section-body
        highpassHz: 65
        lowpassHz: 4400
        resonances: [[200, 120, 3], [480, 250, 4], [1200, 700, 2], [2600, 1600, 7]]
        ripple: 0.45
      noises: []

  - id: muted-section
    rootNotes: *section-roots
    sampleSeconds: 3
    loopSeconds: 2.3
    model:
      <<: *section
      playerCount: 5
      spectralSlope: 1.35
      attackSeconds: 0.22
      vibratoCents: 8
      airDb: -29
      body:
        highpassHz: 72
        lowpassHz: 4200
        resonances: [[380, 250, 4], [1000, 500, 3], [2500, 1800, -5]]
        ripple: 0.45

  - id: ponticello-section
    rootNotes: *section-roots
    sampleSeconds: 2.4
    loopSeconds: 1.8
    model:
      <<: *section
      playerCount: 4
      spectralSlope: 0.55
      harmonicsDb: [-9, -5]
      attackSeconds: 0.05
      # Each player's bow changes direction at about this rate.
      vibratoHz: 14
      vibratoCents: 0
      jitterCents: 2.5
      tremoloDepth: 0.55
      shimmer: 0.1
      airDb: -23
