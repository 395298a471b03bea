text:
  en:
    name: Surra
    signs: Fever comes and goes, the hump shrinks and the belly swells underneath, following the biting-fly season.
    vet: Get blood tested within days for wasting or abortion, at once for staggering; many countries list it as notifiable.
  es:
    name: Surra
    signs: La fiebre va y viene, la joroba mengua y se hincha el bajo vientre tras la temporada de tábanos.
    vet: Pide análisis de sangre en días si adelgaza o aborta, y ya si se tambalea; muchos países obligan a declararla.
  fr:
    name: Surra
    signs: La fièvre va et vient, la bosse fond et le dessous du ventre enfle après la saison des taons.
    vet: Faites analyser le sang sous quelques jours en cas d’amaigrissement ou d’avortement, aussitôt s’il titube ; elle est souvent à déclarer.
  de:
    name: Surra
    signs: Nach der Bremsenzeit kommt und geht das Fieber, der Höcker schwindet und der Unterbauch schwillt.
    vet: Bei Auszehrung oder Abort binnen Tagen Blut untersuchen lassen, bei Taumeln sofort; viele Länder führen sie als meldepflichtig.
  pt:
    name: Surra
    signs: A febre vai e volta, a corcova murcha e o baixo-ventre incha após a época das mutucas.
    vet: Peça exame de sangue em dias se emagrecer ou abortar, e já se cambalear; muitos países exigem notificação.
  it:
    name: Surra
    signs: La febbre va e viene, la gobba si svuota e il basso ventre si gonfia dopo la stagione dei tafani.
    vet: Fai analizzare il sangue in pochi giorni per deperimento o aborto, subito se barcolla; molti paesi ne prevedono la denuncia.
  tr:
    name: Surra
    signs: At sineği mevsiminin ardından ateş inip çıkar, hörgüç erir ve karın altı şişer.
    vet: Zayıflama veya atıkta birkaç gün içinde, sendelemede hemen kan baktırın; pek çok ülkede ihbarlıdır.
  ar:
    name: السرّا (الهيام)
    signs: حمى تأتي وتذهب ويضمر السنام ويتورم أسفل البطن عقب موسم الذباب اللاسع.
    vet: افحص الدم خلال أيام عند الهزال أو الإجهاض وفورًا عند الترنح، وتدرجه دول كثيرة ضمن أمراض التبليغ.
