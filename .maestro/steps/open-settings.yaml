appId: org.farmgarden.app
---
- tapOn: More
- scrollUntilVisible:
    element: Settings
- tapOn: Settings
