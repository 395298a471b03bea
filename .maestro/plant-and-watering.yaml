appId: org.farmgarden.app
name: A plant is added and watered, and the watering outlives the app
---
- runFlow: steps/fresh-farm.yaml
- runFlow: steps/add-basil.yaml
- tapOn: Plants
- tapOn: Basil.*
- tapOn: Watered now
- assertVisible: Watering logged
- launchApp
- tapOn: Plants
- tapOn: Basil.*
- scrollUntilVisible:
    element: Watered(,.*)?
