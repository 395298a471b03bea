text:
  en:
    name: Foot-and-mouth disease
    signs: Fever, drooling and sudden lameness sweep the herd, with blisters on the mouth, feet and teats.
    vet: Blisters must be reported to a vet or the authorities immediately, as it is notifiable; let no animal leave the holding.
  es:
    name: Fiebre aftosa
    signs: Fiebre, babeo y cojera súbita recorren el rebaño, con ampollas en boca, pezuñas y pezones.
    vet: Comunica las ampollas de inmediato al veterinario o a la autoridad, pues es de declaración obligatoria; que no salga ningún animal.
  fr:
    name: Fièvre aphteuse
    signs: Fièvre, bave et boiteries soudaines gagnent le troupeau, avec des aphtes à la bouche, aux pieds et aux trayons.
    vet: Signalez immédiatement ces aphtes au vétérinaire, la déclaration étant obligatoire ; aucun animal ne doit quitter la ferme.
  de:
    name: Maul- und Klauenseuche
    signs: Fieber, Speicheln und plötzliche Lahmheit erfassen die Herde, mit Blasen an Maul, Klauen und Zitzen.
    vet: Blasen unverzüglich dem Tierarzt oder Veterinäramt melden, da Anzeigepflicht besteht; kein Tier darf den Hof verlassen.
  pt:
    name: Febre aftosa
    signs: Febre, baba e claudicação súbita tomam o rebanho, com bolhas na boca, nos cascos e nos tetos.
    vet: Comunique as bolhas imediatamente ao serviço veterinário, pois a notificação é obrigatória; nenhum animal deve sair da propriedade.
  it:
    name: Afta epizootica
    signs: Febbre, bava e zoppia improvvisa dilagano, con vescicole su bocca, piedi e capezzoli.
    vet: Segnala subito le vescicole al servizio veterinario, perché la denuncia è obbligatoria; nessun capo deve lasciare l’azienda.
  tr:
    name: Şap hastalığı
    signs: Sürüde ateş, salya ve ani topallık yayılır; ağızda, ayakta ve memede kabarcıklar çıkar.
    vet: İhbarı zorunludur; kabarcık görünce derhal veterinere veya resmî makama bildirin ve işletmeden hayvan çıkarmayın.
  ar:
    name: الحمى القلاعية
    signs: تعمّ القطيع حمى وسيلان لعاب وعرج مفاجئ، مع حويصلات في الفم والأقدام والحلمات.
    vet: أبلغ البيطري أو السلطات فور رؤية الحويصلات فالتبليغ واجب، ولا تُخرج أي حيوان من المزرعة.
