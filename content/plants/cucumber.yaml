botanical: Cucumis sativus
family: Cucurbitaceae
group: vegetable
life: annual
part: fruit
sun: full
frost: tender
waterEveryDays: 2
harvest:
  days: 60
  from: sowing
soilPh: [6.0, 7.0]
spacingCm: 35
depthCm: 2
weeks:
  startIndoors: [-3, -1]
  plantOut: [1, 4]
  sow: [1, 8]
problems: [powdery-mildew, downy-mildew, spider-mites, mosaic-virus, whitefly]
text:
  en:
    name: Cucumber
    synonyms: [Gherkin]
    care: Train up netting for straight fruit and never let the shallow roots dry out, or it turns bitter. Pick every few days, since one yellowing cucumber stops the rest from forming.
    sowing: Sow singly in pots or in warm ground, and transplant without breaking the root ball or burying the stem.
    soil: Loose, humus-rich and always moist, ideally over a pocket of rotted manure.
  es:
    name: Pepino
    synonyms: [Pepinillo, Cohombro]
    care: Guíalo por una malla para que salga recto y no dejes secar sus raíces superficiales, o amargará. Recoge cada pocos días, pues un pepino que amarillea frena a los demás.
    sowing: Siembra en macetas individuales o en tierra templada y trasplanta sin romper el cepellón ni enterrar el tallo.
    soil: Suelto, con mucho humus y siempre húmedo, mejor sobre estiércol maduro.
  fr:
    name: Concombre
    synonyms: [Cornichon]
    care: Palissez sur un filet pour des fruits droits et ne laissez jamais sécher les racines superficielles, sous peine d'amertume. Cueillez souvent, car un concombre qui jaunit bloque les suivants.
    sowing: Semez en godets individuels ou en terre réchauffée, et plantez sans briser la motte ni enterrer le collet.
    soil: Meuble, humifère et toujours frais, idéalement sur une poche de fumier décomposé.
  de:
    name: Gurke
    synonyms: [Salatgurke, Einlegegurke, Kukumer]
    care: Am Netz hochleiten, so wachsen die Früchte gerade, und die flachen Wurzeln nie austrocknen lassen, sonst werden sie bitter. Alle paar Tage pflücken, denn eine gelbe Gurke bremst den Nachwuchs.
    sowing: Einzeln in Töpfe oder ins warme Beet säen und beim Pflanzen den Ballen nicht verletzen.
    soil: Locker, humos und stets feucht, am besten über einer Packung verrottetem Mist.
  pt:
    name: Pepino
    synonyms: [Pepineiro]
    care: Conduza numa rede para ter frutos retos e nunca deixe secar as raízes rasas, senão amargam. Colha a cada poucos dias, pois um pepino amarelando segura os seguintes.
    sowing: Semeie em copinhos ou em terra aquecida e transplante sem desfazer o torrão nem enterrar o caule.
    soil: Fofo, rico em húmus e sempre úmido, de preferência sobre esterco curtido.
  it:
    name: Cetriolo
    synonyms: [Cetriolino]
    care: Fallo salire su una rete per avere frutti dritti e non lasciare asciugare le radici superficiali, o diventa amaro. Raccogli spesso, perché un cetriolo che ingiallisce ferma gli altri.
    sowing: Semina in vasetti singoli o in terra tiepida e trapianta senza rompere il pane né interrare il colletto.
    soil: Soffice, ricco di humus e sempre umido, meglio sopra letame maturo.
  tr:
    name: Salatalık
    synonyms: [Hıyar, Kornişon]
    care: Düzgün meyve için ağa sardırın ve yüzlek kökleri hiç susuz bırakmayın, yoksa acılaşır. İki üç günde bir toplayın; sararan tek bir salatalık arkadan geleni durdurur.
    sowing: Tek tek saksıya ya da ılık toprağa ekin; dikerken kök toprağını dağıtmayın, gövdeyi gömmeyin.
    soil: Gevşek, humuslu ve hep nemli; en iyisi yanmış gübre konmuş ocak.
  ar:
    name: خيار
    synonyms: []
    care: دعه يتسلق شبكة لتستقيم ثماره، ولا تدع جذوره السطحية تجف وإلا صار مرًّا. اقطف كل بضعة أيام، فخيارة واحدة مصفرّة توقف عقد غيرها.
    sowing: ابذر في أصص منفردة أو أرض دافئة، واشتل دون تفتيت كتلة الجذور أو دفن الساق.
    soil: تربة مفككة غنية بالدبال دائمة الرطوبة، والأفضل فوق سماد بلدي متحلل.
