botanical: Portulaca oleracea
family: Portulacaceae
group: vegetable
life: annual
part: leaf
sun: full
frost: tender
waterEveryDays: 4
harvest:
  days: 40
  from: sowing
soilPh: [5.5, 7.2]
spacingCm: 12
depthCm: 0.3
weeks:
  sow: [2, 14]
repeatEveryDays: 28
problems: [slugs, damping-off, leaf-miners]
text:
  en:
    name: Purslane
    synonyms: [Summer purslane]
    care: It survives drought, yet only watered plants stay juicy. Pinch the tips before they flower, or it will seed itself for years.
    sowing: Mix the dust-fine seed with sand and leave it almost uncovered on warm ground.
    soil: Sandy and sun-baked suits it best.
    toxic: Its oxalates can harm sheep and goats that gorge on it.
  es:
    name: Verdolaga
    synonyms: []
    care: Sobrevive a la sequía, pero solo regada se mantiene jugosa. Despunta antes de que florezca o se resembrará durante años.
    sowing: Mezcla la semilla finísima con arena y déjala casi sin tapar en tierra caliente.
    soil: Arenoso y bien soleado es el que prefiere.
    toxic: Sus oxalatos pueden dañar a ovejas y cabras que se atracan de ella.
  fr:
    name: Pourpier
    synonyms: [Pourpier doré]
    care: Il survit à la sécheresse, mais ne reste juteux qu'arrosé. Pincez les pointes avant la floraison, sinon il se ressème des années.
    sowing: Mêlez la graine très fine à du sable et laissez-la presque nue sur un sol chaud.
    soil: Sableux et chauffé par le soleil de préférence.
    toxic: Ses oxalates peuvent nuire aux moutons et chèvres qui s'en gavent.
  de:
    name: Portulak
    synonyms: [Sommerportulak]
    care: Er übersteht Dürre, bleibt aber nur gegossen saftig. Die Spitzen vor der Blüte ernten, sonst sät er sich jahrelang aus.
    sowing: Den staubfeinen Samen mit Sand mischen und auf warmem Boden kaum bedecken.
    soil: Sandig und sonnenwarm ist ihm am liebsten.
    toxic: Seine Oxalate können Schafen und Ziegen schaden, die sich daran satt fressen.
  pt:
    name: Beldroega
    synonyms: []
    care: Sobrevive à seca, mas só fica suculenta se regada. Colha as pontas antes da flor, ou ela se ressemeia por anos.
    sowing: Misture a semente finíssima com areia e deixe-a quase descoberta em terra quente.
    soil: Arenoso e batido de sol é o que prefere.
    toxic: Seus oxalatos podem prejudicar ovelhas e cabras que se fartam dela.
  it:
    name: Portulaca
    synonyms: [Porcellana, Porcacchia]
    care: Sopravvive alla siccità, ma resta succosa solo se annaffiata. Cimala prima che fiorisca o si riseminerà per anni.
    sowing: Mescola il seme finissimo con sabbia e lascialo quasi scoperto sul terreno caldo.
    soil: Sabbioso e scaldato dal sole è l'ideale.
    toxic: I suoi ossalati possono nuocere a pecore e capre che se ne abbuffano.
  tr:
    name: Semizotu
    synonyms: [Pirpirim]
    care: Kuraklığa dayanır, ama ancak sulanırsa sulu kalır. Uçlarını çiçeklenmeden koparın, yoksa yıllarca kendini eker.
    sowing: Toz gibi tohumu kumla karıştırıp ılık toprağa neredeyse örtmeden serpin.
    soil: En çok kumlu ve güneşte ısınan toprağı sever.
    toxic: Oksalatları, çok yiyen koyun ve keçilere zarar verebilir.
  ar:
    name: رجلة
    synonyms: [بقلة, فرفحينة, بربين]
    care: تصمد في الجفاف، لكنها لا تبقى غضة إلا بالري. تُقطف أطرافها قبل الإزهار وإلا بذرت نفسها لسنوات.
    sowing: تُخلط بذورها الدقيقة بالرمل وتُترك شبه مكشوفة على أرض دافئة.
    soil: أنسب ما لها تربة رملية تسخنها الشمس.
    toxic: قد تضر أوكسالاتها بالأغنام والماعز إذا أكثرت منها.
