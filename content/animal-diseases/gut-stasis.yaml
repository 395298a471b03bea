text:
  en:
    name: Gut stasis
    signs: The rabbit stops eating, sits hunched grinding its teeth and passes tiny droppings or none.
    vet: Several hours without food or droppings is an emergency; do not force-feed until a vet has ruled out a blockage.
  es:
    name: Parada digestiva
    signs: El conejo deja de comer, se encoge, rechina los dientes y hace bolitas diminutas o ninguna.
    vet: Varias horas sin comer ni defecar son una urgencia; no lo alimentes a la fuerza hasta que el veterinario descarte una obstrucción.
  fr:
    name: Arrêt du transit
    signs: Le lapin ne mange plus, reste prostré en grinçant des dents et fait des crottes minuscules, voire aucune.
    vet: Plusieurs heures sans repas ni crottes sont une urgence ; ne le gavez pas avant que le vétérinaire ait exclu une occlusion.
  de:
    name: Magen-Darm-Stillstand
    signs: Das Kaninchen frisst nicht, kauert zähneknirschend und setzt winzige oder keine Köttel ab.
    vet: Mehrere Stunden ohne Fressen oder Kot sind ein Notfall; nicht zwangsfüttern, bevor der Tierarzt einen Verschluss ausgeschlossen hat.
  pt:
    name: Estase gastrointestinal
    signs: O coelho para de comer, fica encolhido rangendo os dentes e faz fezes minúsculas ou nenhuma.
    vet: Várias horas sem comer nem defecar são emergência; não force comida antes de o veterinário descartar obstrução.
  it:
    name: Stasi gastrointestinale
    signs: Il coniglio non mangia, sta rannicchiato digrignando i denti e fa feci minuscole o assenti.
    vet: Diverse ore senza cibo né feci sono un’emergenza; non imboccarlo finché il veterinario non esclude un’ostruzione.
  tr:
    name: Bağırsak durması
    signs: Tavşan yemeyi keser, diş gıcırdatarak büzülür, çok küçük dışkılar ya da hiç dışkılamaz.
    vet: Saatlerce yememek veya dışkılamamak acildir; veteriner tıkanmayı dışlamadan zorla beslemeyin.
  ar:
    name: ركود الأمعاء
    signs: يتوقف الأرنب عن الأكل وينكمش صارًّا بأسنانه ويصغر بعره أو ينقطع.
    vet: مرور ساعات بلا أكل أو بعر حالة طارئة، ولا تطعمه قسرًا قبل أن يستبعد البيطري الانسداد.
