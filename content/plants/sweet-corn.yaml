botanical: Zea mays var. saccharata
family: Poaceae
group: vegetable
life: annual
part: fruit
sun: full
frost: tender
waterEveryDays: 4
harvest:
  days: 85
  from: sowing
soilPh: [5.8, 6.8]
spacingCm: 25
depthCm: 3.5
weeks:
  startIndoors: [-3, -1]
  plantOut: [1, 4]
  sow: [1, 7]
problems: [fruit-worms, armyworms, stem-borers, smut, birds]
text:
  en:
    name: Sweet corn
    synonyms: [Corn on the cob, Sweetcorn]
    care: Earth up the stems against wind and water generously from tasselling onwards. Pick when the silks are brown and a pressed kernel runs milky, then cook the same day.
    sowing: Sow in a square block so the wind can pollinate it, well away from field maize, which makes the kernels starchy.
    soil: Warm and rich in nitrogen, ideally following beans or clover.
    toxic: Drought-stressed stalks can build up nitrate that poisons cattle, sheep and goats, and gorging on cobs causes acidosis.
  es:
    name: Maíz dulce
    synonyms: [Elote, Choclo, Jojoto]
    care: Aporca las cañas contra el viento y riega con generosidad desde que espiga. Cosecha con las barbas pardas, cuando el grano suelte leche al apretarlo, y cocínalo ese mismo día.
    sowing: Siembra en bloque para que el viento lo polinice, lejos del maíz de grano, que lo vuelve harinoso.
    soil: Cálido y rico en nitrógeno, mejor después de legumbres o trébol.
    toxic: Con sequía las cañas acumulan nitratos tóxicos para vacas, ovejas y cabras, y un atracón de mazorcas causa acidosis.
  fr:
    name: Maïs doux
    synonyms: [Maïs sucré, Blé d'Inde]
    care: Buttez les tiges contre le vent et arrosez largement dès la floraison. Récoltez quand les soies sont brunes et que le grain pressé est laiteux, puis cuisez le jour même.
    sowing: Semez en carré pour la pollinisation par le vent, loin du maïs de champ qui rendrait les grains farineux.
    soil: Chaud et riche en azote, de préférence après haricots ou trèfle.
    toxic: Par sécheresse, les tiges accumulent des nitrates toxiques pour bovins, moutons et chèvres; un excès d'épis provoque l'acidose.
  de:
    name: Zuckermais
    synonyms: [Süßmais, Kukuruz]
    care: Die Stängel gegen Wind anhäufeln und ab dem Fahnenschieben reichlich gießen. Ernten, wenn die Fäden braun sind und ein angedrücktes Korn milcht, und am selben Tag kochen.
    sowing: Für die Windbestäubung im Block säen, weit weg von Futtermais, der die Körner mehlig macht.
    soil: Warm und stickstoffreich, am besten nach Bohnen oder Klee.
    toxic: Bei Dürre reichern die Stängel Nitrat an, das Rinder, Schafe und Ziegen vergiftet; zu viele Kolben übersäuern den Pansen.
  pt:
    name: Milho-doce
    synonyms: [Milho-verde]
    care: Chegue terra aos colmos contra o vento e regue bem a partir do pendoamento. Colha com o cabelo castanho, quando o grão apertado soltar leite, e cozinhe no mesmo dia.
    sowing: Semeie em bloco para o vento polinizar, longe do milho comum, que deixa os grãos farinhentos.
    soil: Quente e rico em nitrogênio, de preferência depois de feijão ou trevo.
    toxic: Na seca os colmos acumulam nitrato tóxico para bovinos, ovelhas e cabras, e espigas em excesso causam acidose.
  it:
    name: Mais dolce
    synonyms: [Granturco dolce]
    care: Rincalza i fusti contro il vento e irriga bene da quando esce il pennacchio. Raccogli con le barbe brune, quando il chicco premuto è lattiginoso, e cuoci in giornata.
    sowing: Semina a blocco perché il vento impollini, lontano dal mais da granella, che rende i chicchi farinosi.
    soil: Caldo e ricco di azoto, meglio dopo fagioli o trifoglio.
    toxic: Con la siccità gli stocchi accumulano nitrati tossici per bovini, pecore e capre, e troppe pannocchie causano acidosi.
  tr:
    name: Tatlı mısır
    synonyms: [Şeker mısırı, Süt mısır]
    care: Rüzgâra karşı boğaz doldurun ve tepe püskülü çıkınca bol sulayın. Koçan püskülü kahverengileşip bastırılan taneden süt çıkınca toplayın, aynı gün pişirin.
    sowing: Rüzgârla tozlaşması için blok hâlinde ekin; taneleri unlandıran tarla mısırından uzak tutun.
    soil: Sıcak ve azotça zengin; en iyisi fasulye ya da üçgülden sonra.
    toxic: Kuraklıkta saplarda biriken nitrat sığır, koyun ve keçiyi zehirler; aşırı koçan yemek asidoza yol açar.
  ar:
    name: ذرة حلوة
    synonyms: [ذرة سكرية, عرانيس, كبال]
    care: كوّم التراب حول السيقان اتقاءً للريح وأكثر الري منذ ظهور النورات. اقطف حين تسمرّ الحريرة وتُخرج الحبة عند ضغطها سائلًا لبنيًا، واطبخها في يومها.
    sowing: ازرعها في مربع لتلقحها الريح، بعيدًا عن ذرة الحقل التي تجعل حبوبها نشوية.
    soil: تربة دافئة غنية بالنيتروجين، والأفضل بعد الفاصولياء أو البرسيم.
    toxic: تتراكم النترات في السيقان عند الجفاف فتسمم الأبقار والأغنام والماعز، والإفراط في الأكواز يسبب حموضة الكرش.
