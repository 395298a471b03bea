botanical: Cicer arietinum
family: Fabaceae
group: vegetable
life: annual
part: fruit
sun: full
frost: halfHardy
harvest:
  days: 105
  from: sowing
soilPh: [6.0, 8.0]
spacingCm: 15
depthCm: 4
weeks:
  sow: [-4, 2]
problems: [ascochyta-blight, fusarium-wilt, fruit-worms, leaf-miners, root-rot]
text:
  en:
    name: Chickpea
    synonyms: [Garbanzo, Gram, Chana]
    care: Hoe early, then leave it to live on stored soil moisture, since damp foliage brings blight. Pull the plants when the pods rattle, with gloves, as the leaves exude an acid dew.
    sowing: Use clean seed, inoculated on new land; sow in winter only in mild districts and with blight-resistant varieties.
    soil: Lean, dry and free-draining; even brief waterlogging kills the roots.
  es:
    name: Garbanzo
    synonyms: []
    care: Escarda pronto y déjalo vivir de la humedad del suelo, porque el follaje mojado trae la rabia. Arranca las matas cuando suenen las vainas, con guantes, pues la hoja suda un salitre ácido.
    sowing: Usa semilla sana, inoculada en tierra nueva; siembra en invierno solo en zonas suaves y con variedades resistentes.
    soil: Pobre, seco y permeable; un encharcamiento breve basta para matar la raíz.
  fr:
    name: Pois chiche
    synonyms: []
    care: Binez tôt, puis laissez-le vivre sur les réserves du sol, car le feuillage humide appelle l'ascochytose. Arrachez quand les gousses sonnent, avec des gants, les feuilles suintant une rosée acide.
    sowing: Prenez une semence saine, inoculée en terre neuve; le semis d'hiver exige climat doux et variétés résistantes.
    soil: Maigre, sec et filtrant; un bref excès d'eau suffit à tuer les racines.
  de:
    name: Kichererbse
    synonyms: []
    care: Früh hacken und dann von der Bodenfeuchte leben lassen, denn feuchtes Laub bringt Brennflecken. Ausreißen, wenn die Hülsen rasseln, mit Handschuhen, da die Blätter Säure absondern.
    sowing: Gesundes Saatgut nehmen und auf neuen Flächen impfen; Wintersaat gelingt nur in milden Lagen mit resistenten Sorten.
    soil: Mager, trocken und durchlässig; schon kurze Staunässe tötet die Wurzeln.
  pt:
    name: Grão-de-bico
    synonyms: [Gravanço]
    care: Capine cedo e deixe que viva da umidade guardada no solo, pois folhagem molhada traz doença. Arranque quando as vagens chocalharem, de luvas, porque as folhas soltam um orvalho ácido.
    sowing: Use semente sadia, inoculada em terra nova; no inverno, semeie só em clima ameno e com variedades resistentes.
    soil: Magro, seco e permeável; um encharcamento breve já mata as raízes.
  it:
    name: Cece
    synonyms: []
    care: Sarchia presto e lascialo vivere dell'umidità del suolo, perché il fogliame bagnato porta la rabbia. Estirpa quando i baccelli suonano, con i guanti, dato che le foglie trasudano una rugiada acida.
    sowing: Usa seme sano, inoculato su terreni nuovi; semina d'inverno solo in zone miti e con varietà resistenti.
    soil: Magro, asciutto e drenante; anche un breve ristagno uccide le radici.
  tr:
    name: Nohut
    synonyms: []
    care: Erken çapalayın, sonra topraktaki nemle yetinmeye bırakın; ıslak yaprak antraknozu getirir. Kapsüller tıkırdayınca yolun, yapraklar ekşi bir çiy salgıladığı için eldiven takın.
    sowing: Temiz tohum kullanın, yeni tarlada bakteriyle aşılayın; kışlık ekimi yalnız ılıman yörede dayanıklı çeşitle yapın.
    soil: Kıraç, kuru ve süzek toprak; kısa bir göllenme bile kökleri öldürür.
  ar:
    name: حمص
    synonyms: [ملانة, نخي]
    care: اعزق مبكرًا ثم اتركه يعيش على رطوبة الأرض، فبلل الأوراق يجلب اللفحة. اقلعه حين تخشخش القرون، والبس قفازين لأن أوراقه تفرز ندى حامضًا.
    sowing: استعمل بذورًا سليمة ولقّحها بالعقدين في الأرض الجديدة، ولا تزرعه شتاءً إلا في المناطق المعتدلة بأصناف مقاومة.
    soil: أرض قليلة الخصوبة جافة جيدة الصرف، فالغدق ولو قصر يقتل جذوره.
