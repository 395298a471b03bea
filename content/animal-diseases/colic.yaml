text:
  en:
    name: Colic
    signs: A horse paws, sweats, watches its flank or rolls, while a donkey may merely go quiet.
    vet: Remove feed and phone straight away, because a twisted gut looks like a mild case at first and cannot wait.
  es:
    name: Cólico
    signs: El caballo escarba, suda, se mira el flanco o se revuelca; el burro quizá solo se apague.
    vet: Retira la comida y llama ya, porque una torsión intestinal parece leve al principio y no puede esperar.
  fr:
    name: Coliques
    signs: Le cheval gratte, sue, regarde son flanc ou se roule, tandis que l’âne paraît parfois seulement apathique.
    vet: Retirez la nourriture et téléphonez tout de suite, car une torsion paraît d’abord bénigne et ne peut attendre.
  de:
    name: Kolik
    signs: Ein Pferd scharrt, schwitzt, schaut zur Flanke oder wälzt sich, ein Esel wird oft nur still.
    vet: Futter wegnehmen und gleich anrufen, denn eine Darmdrehung wirkt anfangs harmlos und duldet keinen Aufschub.
  pt:
    name: Cólica
    signs: O cavalo cava o chão, sua, olha o flanco ou rola; o jumento pode apenas ficar quieto.
    vet: Retire a comida e ligue na hora, porque uma torção intestinal parece leve no início e não pode esperar.
  it:
    name: Colica
    signs: Il cavallo raspa, suda, si guarda il fianco o si rotola, mentre l’asino a volte è soltanto apatico.
    vet: Togli il cibo e telefona subito, perché una torsione all’inizio sembra lieve e non può aspettare.
  tr:
    name: Sancı (kolik)
    signs: At eşinir, terler, böğrüne bakar veya yuvarlanır; eşek yalnızca durgunlaşabilir.
    vet: Yemi kaldırıp hemen telefon edin; bağırsak düğümlenmesi başta hafif görünür ve beklemez.
  ar:
    name: المغص
    signs: يحفر الحصان بحافره ويعرق وينظر إلى خاصرته أو يتمرغ، وقد يكتفي الحمار بالسكون.
    vet: ارفع العلف واتصل حالًا، فالتواء الأمعاء يبدو خفيفًا أول الأمر ولا يحتمل الانتظار.
