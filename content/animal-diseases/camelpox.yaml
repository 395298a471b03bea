text:
  en:
    name: Camelpox
    signs: Young camels run a fever, then break out in pocks and scabs on the lips, nostrils and eyelids.
    vet: Isolate and call the same day, wearing gloves, for it is commonly notifiable and occasionally infects handlers.
  es:
    name: Viruela del camello
    signs: Los camellos jóvenes tienen fiebre y luego pústulas y costras en labios, ollares y párpados.
    vet: Aísla y llama el mismo día, con guantes, pues suele ser de declaración obligatoria y a veces contagia al cuidador.
  fr:
    name: Variole du dromadaire
    signs: Les jeunes ont de la fièvre, puis des pustules et des croûtes aux lèvres, aux naseaux et aux paupières.
    vet: Isolez avec des gants et appelez dans la journée, car elle est souvent à déclarer et atteint parfois les chameliers.
  de:
    name: Kamelpocken
    signs: Junge Kamele fiebern und bekommen dann Pocken und Krusten an Lippen, Nüstern und Lidern.
    vet: Mit Handschuhen absondern und am selben Tag anrufen, denn sie sind meist meldepflichtig und befallen gelegentlich Pfleger.
  pt:
    name: Varíola dos camelos
    signs: Camelos jovens têm febre e depois pústulas e crostas nos lábios, narinas e pálpebras.
    vet: Isole usando luvas e chame no mesmo dia, pois costuma ser notificável e às vezes infecta tratadores.
  it:
    name: Vaiolo del cammello
    signs: I giovani hanno febbre, poi pustole e croste su labbra, narici e palpebre.
    vet: Isola i malati usando i guanti e chiama in giornata, perché di norma va denunciato e talvolta contagia chi li accudisce.
  tr:
    name: Deve çiçeği
    signs: Genç develer ateşlenir, ardından dudak, burun ve göz kapaklarında kabarcık ve kabuklar çıkar.
    vet: Eldivenle ayırıp aynı gün arayın; genellikle ihbarlıdır ve ara sıra bakıcıya bulaşır.
  ar:
    name: جدري الإبل
    signs: تصاب الحيران بحمى ثم تظهر بثور وقشور على الشفاه والمنخرين والجفون.
    vet: اعزلها لابسًا قفازات واتصل في اليوم نفسه، فالتبليغ عنه واجب غالبًا وقد يعدي الرعاة أحيانًا.
