sampleSets:
  - id: flute
    rootNotes: [59, 63, 67, 71, 75, 80, 85, 91]
    velocitySplits: [84]
    sampleSeconds: 1.9
    loopSeconds: 1.3
    model:
      type: sustained
      spectralSlope: 1.2
      harmonicsDb: [0, 0, 4, -4]
      sourceCutoffHz: { 59: 1300, 91: 2100 }
      sourceOrder: 2.3
      attackSeconds: { 59: 0.07, 91: 0.04 }
      vibratoHz: 5.1
      vibratoCents: 5
      tremoloDepth: 0.11
      airDb: -33
      airBandHz: [700, 5000]
      body: { highpassHz: 200, ripple: 0.15 }
      noises: [{ levelDb: -15, bandHz: [900, 3800], decaySeconds: 0.16 }]

  - id: pan-pipes
    rootNotes: &pipe-roots [55, 60, 65, 70, 75, 81, 88]
    sampleSeconds: &wind-seconds 1.7
    loopSeconds: &wind-loops 1.2
    model:
      type: sustained
      spectralSlope: 1.5
      evenHarmonicsDb: -24
      sourceCutoffHz: 2400
      attackSeconds: 0.04
      onsetCents: 14
      jitterCents: 2
      shimmer: 0.07
      airDb: -21
      airBandHz: [600, 4200]
      noises: [{ levelDb: -3, bandHz: [900, 4200], decaySeconds: 0.24 }]

  - id: shakuhachi
    rootNotes: *pipe-roots
    sampleSeconds: 2.2
    loopSeconds: 1.4
    model:
      type: sustained
      spectralSlope: 1.2
      evenHarmonicsDb: -6
      sourceCutoffHz: 2000
      attackSeconds: 0.14
      bloomSeconds: 0.3
      onsetCents: -50
      jitterCents: 3
      shimmer: 0.1
      airDb: -21
      airBandHz: [900, 4800]
      body: { highpassHz: 180, ripple: 0.3 }
      noises: [{ levelDb: -5, bandHz: [800, 5000], decaySeconds: 0.6 }]

  - id: recorder
    rootNotes: *pipe-roots
    sampleSeconds: *wind-seconds
    loopSeconds: *wind-loops
    model:
      type: sustained
      spectralSlope: 1.7
      evenHarmonicsDb: -11
      sourceCutoffHz: 3800
      attackSeconds: 0.022
      bloomSeconds: 0.01
      jitterCents: 0.8
      shimmer: 0.02
      airDb: -35
      noises: [{ levelDb: -13, bandHz: [1600, 3600], decaySeconds: 0.07 }]

  - id: clarinet
    rootNotes: [38, 44, 50, 54, 58, 62, 66, 70, 75, 80, 86]
    velocitySplits: [84]
    sampleSeconds: 1.5
    loopSeconds: 1.1
    model:
      type: sustained
      spectralSlope: 0.35
      evenHarmonicsDb: -34
      sourceCutoffHz: { 38: 1300, 62: 1900, 86: 2600 }
      sourceOrder: 3.2
      attackSeconds: 0.04
      jitterCents: 0.7
      shimmer: 0.018
      airDb: -44
      body: { highpassHz: 90, resonances: [[1500, 700, 3], [3200, 900, 4]], ripple: 0.2 }

  - id: oboe
    rootNotes: [55, 59, 63, 67, 71, 75, 80, 86]
    sampleSeconds: *wind-seconds
    loopSeconds: *wind-loops
    model: &double-reed
      type: sustained
      spectralSlope: 0.55
      sourceCutoffHz: 2100
      sourceOrder: 2.8
      attackSeconds: 0.028
      bloomSeconds: 0.02
      vibratoCents: 4
      tremoloDepth: 0.06
      shimmer: 0.02
      airDb: -42
      body:
        {
          highpassHz: 520,
          resonances: [[1250, 600, 13], [2050, 600, -7], [3000, 700, 6]],
          ripple: 0.25,
        }

  - id: bassoon
    rootNotes: [34, 39, 44, 49, 54, 59, 65, 72]
    sampleSeconds: *wind-seconds
    loopSeconds: *wind-loops
    model:
      <<: *double-reed
      sourceCutoffHz: 1400
      sourceOrder: 2.9
      attackSeconds: 0.04
      vibratoCents: 2
      tremoloDepth: 0.03
      body:
        {
          highpassHz: 190,
          resonances: [[480, 240, 14], [820, 250, -4], [1180, 300, 6]],
          ripple: 0.25,
        }

  - id: duduk
    rootNotes: [52, 57, 61, 65, 69, 74, 80]
    sampleSeconds: 2
    loopSeconds: 1.3
    model:
      <<: *double-reed
      spectralSlope: 1
      evenHarmonicsDb: -9
      sourceCutoffHz: 1500
      attackSeconds: 0.11
      bloomSeconds: 0.2
      onsetCents: -40
      vibratoCents: 0
      tremoloDepth: 0
      jitterCents: 2.5
      shimmer: 0.06
      airDb: -30
      body: { highpassHz: 150, resonances: [[650, 350, 7], [1900, 500, 5]], ripple: 0.3 }

  - id: alto-sax
    rootNotes: [49, 53, 57, 61, 65, 69, 73, 78, 83]
    velocitySplits: [84]
    sampleSeconds: *wind-seconds
    loopSeconds: *wind-loops
    model: &saxophone
      type: sustained
      spectralSlope: 0.85
      sourceCutoffHz: 2900
      sourceOrder: 2.4
      brightness: [0.35, 1.5]
      attackSeconds: 0.035
      onsetCents: -28
      vibratoHz: 5
      vibratoCents: 4
      jitterCents: 2
      shimmer: 0.045
      airDb: -33
      airBandHz: [1500, 7000]
      body:
        {
          highpassHz: 190,
          resonances: [[800, 450, 7], [1350, 350, -5], [2000, 700, 6], [3700, 900, 3]],
          ripple: 0.5,
        }
      noises: [{ levelDb: -21, bandHz: [600, 3500], decaySeconds: 0.06 }]

  - id: tenor-sax
    rootNotes: [37, 43, 48, 52, 56, 60, 64, 69, 75]
    velocitySplits: [84]
    sampleSeconds: *wind-seconds
    loopSeconds: *wind-loops
    model:
      <<: *saxophone
      sourceCutoffHz: 2300
      brightness: [0.25, 1.7]
      attackSeconds: 0.05
      airDb: -27
      body:
        {
          highpassHz: 110,
          resonances: [[560, 330, 7], [980, 260, -5], [1500, 550, 6], [2900, 800, 4]],
          ripple: 0.5,
        }

  - id: harmonica
    rootNotes: *pipe-roots
    sampleSeconds: *wind-seconds
    loopSeconds: *wind-loops
    model:
      type: sustained
      spectralSlope: 0.6
      evenHarmonicsDb: -5
      sourceCutoffHz: 5000
      attackSeconds: 0.045
      onsetCents: -18
      shimmer: 0.06
      airDb: -32
      body: { highpassHz: 350, resonances: [[1700, 900, 9], [3900, 900, 4]], ripple: 0.55 }

  - id: free-reed
    rootNotes: [36, 43, 49, 55, 61, 67, 73, 79, 86]
    sampleSeconds: 1.4
    loopSeconds: 1
    model:
      type: sustained
      spectralSlope: 0.7
      evenHarmonicsDb: -4
      sourceCutoffHz: { 36: 2200, 86: 6000 }
      attackSeconds: { 36: 0.09, 86: 0.025 }
      jitterCents: 0.4
      shimmer: 0.015
      airDb: -40
      body: { highpassHz: 120, resonances: [[1000, 900, 3], [2700, 1200, 4]], ripple: 0.6 }

  - id: trumpet
    rootNotes: &trumpet-roots [54, 58, 62, 66, 70, 74, 78, 83]
    velocitySplits: [60, 98]
    sampleSeconds: 1.5
    loopSeconds: 1.1
    model: &brass
      type: sustained
      # The bell radiates the upper harmonics best, and a louder note steepens the wave in the bore.
      spectralSlope: 0.35
      sourceCutoffHz: 1650
      sourceOrder: 2.3
      brightness: [0.45, 1.8]
      attackSeconds: 0.022
      bloomSeconds: 0.04
      onsetCents: -45
      jitterCents: 1.5
      airDb: -44
      body: { highpassHz: 480, resonances: [[1250, 800, 5], [2500, 900, 3]], ripple: 0.15 }
      noises: [{ levelDb: -21, bandHz: [400, 2200], decaySeconds: 0.05 }]

  - id: harmon-trumpet
    rootNotes: *trumpet-roots
    sampleSeconds: *wind-seconds
    loopSeconds: *wind-loops
    model:
      <<: *brass
      sourceCutoffHz: 4200
      sourceOrder: 1.8
      airDb: -32
      body:
        {
          highpassHz: 1000,
          resonances: [[1800, 500, 13], [2700, 500, -7], [3700, 800, 9], [6200, 1500, 7]],
          ripple: 0.3,
        }

  - id: flugelhorn
    rootNotes: *trumpet-roots
    velocitySplits: [84]
    sampleSeconds: *wind-seconds
    loopSeconds: *wind-loops
    model:
      <<: *brass
      spectralSlope: 0.7
      sourceCutoffHz: 1000
      sourceOrder: 2.7
      attackSeconds: 0.04
      onsetCents: -25
      vibratoCents: 4
      airDb: -31
      body: { highpassHz: 260, resonances: [[750, 500, 4]], ripple: 0.15 }

  - id: trombone
    rootNotes: [36, 41, 46, 50, 54, 58, 62, 67, 73]
    velocitySplits: [84]
    sampleSeconds: 1.6
    loopSeconds: 1.1
    model:
      <<: *brass
      sourceCutoffHz: 1100
      sourceOrder: 2.8
      attackSeconds: 0.035
      bloomSeconds: 0.06
      body: { highpassHz: 230, resonances: [[560, 400, 6], [1500, 700, 3]], ripple: 0.15 }

  - id: tuba
    rootNotes: [28, 33, 38, 43, 48, 54, 61]
    sampleSeconds: *wind-seconds
    loopSeconds: *wind-loops
    model:
      <<: *brass
      sourceCutoffHz: 390
      sourceOrder: 3.4
      airDb: -60
      attackSeconds: 0.05
      body: { highpassHz: 80, resonances: [[240, 180, 5]], ripple: 0.15 }
      noises: [{ levelDb: -18, bandHz: [100, 600], decaySeconds: 0.08 }]

  - id: horn-section
    rootNotes: [38, 44, 50, 55, 60, 65, 70, 76]
    velocitySplits: [90]
    sampleSeconds: 2.2
    loopSeconds: 1.6
    model:
      <<: *brass
      playerCount: 3
      harmonicsDb: [-6]
      spectralSlope: 0.7
      sourceCutoffHz: 700
      attackSeconds: 0.055
      bloomSeconds: 0.12
      onsetCents: -20
      jitterCents: 3
      body: { highpassHz: 150, resonances: [[400, 300, 6]], ripple: 0.25 }
      noises: []

  - id: brass-section
    rootNotes: [38, 45, 51, 57, 62, 67, 72, 77, 83]
    velocitySplits: [84]
    sampleSeconds: 2
    loopSeconds: 1.5
    model:
      <<: *brass
      playerCount: 4
      harmonicsDb: [-9, -2]
      spectralSlope: 0.5
      sourceCutoffHz: { 38: 1200, 72: 2300 }
      sourceOrder: 1.9
      jitterCents: 4.5
      body: { highpassHz: 200, resonances: [[1100, 900, 4], [2700, 1200, 3]], ripple: 0.25 }
