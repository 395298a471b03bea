text:
  en:
    name: Rabbit haemorrhagic disease
    signs: Rabbits die with little warning, sometimes after brief fever or with blood at the nose.
    vet: Call at once after a sudden death so the others can be protected; it is notifiable in many countries but does not affect people.
  es:
    name: Enfermedad hemorrágica del conejo
    signs: Los conejos mueren casi sin aviso, a veces tras fiebre breve o con sangre en la nariz.
    vet: Llama enseguida tras una muerte súbita para proteger a los demás; se declara en muchos países y no afecta a las personas.
  fr:
    name: Maladie hémorragique du lapin
    signs: Les lapins meurent presque sans signe, parfois après une courte fièvre ou avec du sang au nez.
    vet: Appelez dès une mort subite pour protéger les autres ; à déclarer dans de nombreux pays, elle épargne l’homme.
  de:
    name: Chinaseuche (RHD)
    signs: Kaninchen sterben fast ohne Vorzeichen, manchmal nach kurzem Fieber oder mit Blut an der Nase.
    vet: Nach einem plötzlichen Tod sofort anrufen, um die übrigen zu schützen; sie ist in vielen Ländern meldepflichtig, für Menschen aber harmlos.
  pt:
    name: Doença hemorrágica dos coelhos
    signs: Os coelhos morrem quase sem aviso, às vezes após febre breve ou com sangue no nariz.
    vet: Chame logo após uma morte súbita para proteger os outros; é notificável em muitos países e não afeta pessoas.
  it:
    name: Malattia emorragica del coniglio
    signs: I conigli muoiono quasi senza preavviso, a volte dopo breve febbre o con sangue al naso.
    vet: Chiama subito dopo una morte improvvisa per proteggere gli altri; va denunciata in molti paesi ma non colpisce l’uomo.
  tr:
    name: Tavşan kanamalı hastalığı
    signs: Tavşanlar neredeyse belirtisiz, bazen kısa bir ateşten sonra veya burnu kanayarak ölür.
    vet: Ani ölümde ötekileri korumak için hemen arayın; birçok ülkede ihbarlıdır, insanı etkilemez.
  ar:
    name: النزف الفيروسي في الأرانب
    signs: تنفق الأرانب بلا إنذار تقريبًا، أحيانًا بعد حمى قصيرة أو مع دم من الأنف.
    vet: اتصل فور أي نفوق مفاجئ لحماية البقية، وهو واجب التبليغ في دول كثيرة ولا يصيب البشر.
