text:
  en:
    name: Ulcerative enteritis
    signs: Quail sit fluffed up with half-closed eyes and watery white droppings, or die while still plump.
    vet: Ring on the day of the first deaths and save a carcass for examination, since it races through a pen.
  es:
    name: Enteritis ulcerativa
    signs: Las codornices se quedan erizadas, con los ojos entornados y heces blancas y líquidas, o mueren aún gordas.
    vet: Llama el día de las primeras bajas y guarda un cadáver para examen, pues arrasa la jaula.
  fr:
    name: Entérite ulcérative
    signs: Les cailles restent ébouriffées, yeux mi-clos, avec des fientes blanches liquides, ou meurent encore dodues.
    vet: Appelez dès le jour des premières morts et gardez un cadavre pour l’autopsie, car elle ravage vite une volière.
  de:
    name: Ulzerative Enteritis
    signs: Wachteln sitzen aufgeplustert mit halb geschlossenen Augen und wässrig weißem Kot oder sterben gut genährt.
    vet: Am Tag der ersten Verluste anrufen und ein totes Tier zur Untersuchung aufheben, da sie rasch die Voliere erfasst.
  pt:
    name: Enterite ulcerativa
    signs: As codornas ficam arrepiadas, de olhos semicerrados e fezes brancas aquosas, ou morrem ainda gordas.
    vet: Ligue no dia das primeiras mortes e guarde uma carcaça para exame, pois ela varre o viveiro.
  it:
    name: Enterite ulcerativa
    signs: Le quaglie stanno arruffate a occhi socchiusi con feci bianche acquose, o muoiono ancora in carne.
    vet: Chiama il giorno delle prime morti e conserva una carcassa da esaminare, perché dilaga nella voliera.
  tr:
    name: Ülseratif enterit
    signs: Bıldırcınlar gözleri yarı kapalı kabarır, sulu beyaz dışkılar ya da besiliyken ölür.
    vet: İlk ölümlerin olduğu gün arayın ve inceleme için bir ölü saklayın; kafeste hızla yayılır.
  ar:
    name: التهاب الأمعاء التقرحي
    signs: يجثم السمان منفوش الريش نصف مغمض بزرق أبيض مائي، أو ينفق وهو ما زال سمينًا.
    vet: اتصل يوم أول نفوق واحتفظ بطائر نافق للتشريح، فالمرض يجتاح القفص سريعًا.
