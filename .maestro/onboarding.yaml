appId: org.farmgarden.app
name: A fresh install leads to an empty Today, and stays onboarded
---
- launchApp:
    clearState: true
- assertVisible: Your records stay on this device. No account is needed.
- tapOn: Next
- tapOn: Not now
- assertVisible: No tasks today
- tapOn: Plants
- assertVisible: No plants yet.*
- tapOn: Animals
- assertVisible: No animals yet.*
- launchApp
- assertVisible: No tasks today
